import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';
import { fireEvent, screen } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

it("takes the demo organizer from the console to a player's shared documents", async () => {
  const { session, api } = await createSession(getDemoEmail(DEMO_USER_INDEXES.organizer));
  const { items } = await api.get('/me/tournaments');
  const { id } = items.find((tournament) => tournament.name === 'Campionato San Luca');
  await renderApp({ session, path: `/tournaments/${id}/console` });

  fireEvent.press(await screen.findByText('Cirenaica FC'));
  const [sharedBadge] = await screen.findAllByText('Shared');
  fireEvent.press(sharedBadge);

  expect(await screen.findByText(/^SPECIMEN\d+$/)).toBeOnTheScreen();
});
