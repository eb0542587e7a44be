import { screen, userEvent } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

const CAPTAIN_EMAIL = 'luca.bassi@cinque.test';

it('shows the captain who wears a taken shirt number', async () => {
  const { session, api } = await createSession(CAPTAIN_EMAIL);
  const [team] = await api.get('/me/teams');
  await renderApp({ session, path: `/teams/${team.id}` });

  await userEvent.press(await screen.findByRole('button', { name: 'Accept' }));
  await userEvent.type(await screen.findByLabelText('Shirt number'), '10');
  await userEvent.press(screen.getByRole('button', { name: 'Add to roster' }));

  expect(await screen.findByText('Number 10 is already taken by Luca Bassi.')).toBeOnTheScreen();
});

it('opens a gallery photo in the viewer', async () => {
  const { session, api } = await createSession(CAPTAIN_EMAIL);
  const { tournaments } = await api.get('/home');
  const tournament = tournaments.find(({ name }) => name === 'Coppa dei Portici');
  await renderApp({ session, path: `/tournaments/${tournament.id}?tab=gallery` });

  await userEvent.press(await screen.findByLabelText('Photo by Marco Rossi'));

  expect(await screen.findByText('3 of 7')).toBeOnTheScreen();
});
