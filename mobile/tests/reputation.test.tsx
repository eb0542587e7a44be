import { fireEvent, screen } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

const CAPTAIN_EMAIL = 'luca.bassi@cinque.test';

async function openScreen(path: string) {
  await renderApp({ session: (await createSession(CAPTAIN_EMAIL)).session, path });
}

it('names the limit of a comment that is too long', async () => {
  await openScreen('/');
  fireEvent.press(await screen.findByText('Rate teammates'));
  fireEvent.press((await screen.findAllByLabelText(/^4 stars for/))[0]);
  fireEvent.press(await screen.findByText('Add comment'));
  fireEvent.changeText(screen.getByLabelText(/^Comment for/), 'a'.repeat(281));

  fireEvent.press(screen.getByText('Submit 1 rating'));

  expect(await screen.findByText('Use at most 280 characters.')).toBeOnTheScreen();
});

it('pins the own rank under the leaderboard', async () => {
  await openScreen('/leaderboard');

  expect(await screen.findByText('You')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Rank \d+$/).length).toBeGreaterThan(1);
});

it('shows the MVP award on the Profile tab', async () => {
  await openScreen('/profile');

  expect(await screen.findByText('MVP awards 1')).toBeOnTheScreen();
});
