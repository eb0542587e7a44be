import { fireEvent, screen } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

const ORGANIZER_EMAIL = 'sara.conti@cinque.test';
const PAST_VOTER_EMAIL = 'omar.diallo@cinque.test';

async function openDemoTournament(email: string, tournamentName: string, pathSuffix: string) {
  const { session, api } = await createSession(email);
  const { items } = await api.get('/me/tournaments');
  const { id } = items.find(({ name }) => name === tournamentName);
  await renderApp({ session, path: `/tournaments/${id}${pathSuffix}` });
}

it('previews a later finish when the organizer lengthens the matches', async () => {
  await openDemoTournament(ORGANIZER_EMAIL, 'Coppa del Nettuno', '/timetable');

  fireEvent.changeText(await screen.findByLabelText('Match (min)'), '40');

  expect(await screen.findByText(/^Ends: .*20:25$/)).toBeOnTheScreen();
});

it('shows the champion and the MVP on Overview', async () => {
  await openDemoTournament(ORGANIZER_EMAIL, 'Trofeo delle Due Torri', '');

  expect(await screen.findByRole('heading', { name: 'Dinamo Barca' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Tournament MVP/ })).toHaveTextContent(/Luca Bassi/);
});

it('refuses a second MVP vote', async () => {
  await openDemoTournament(PAST_VOTER_EMAIL, 'Notturna del Pratello', '?tab=mvp');

  fireEvent.press(await screen.findByLabelText('Vote'));

  expect(await screen.findByText('Already voted')).toBeOnTheScreen();
});
