import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';
import { fireEvent, screen } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

it('returns to the page of an invalid field on submission', async () => {
  const { session } = await createSession(getDemoEmail(DEMO_USER_INDEXES.organizer));
  await renderApp({ session, path: '/tournaments/new' });
  fireEvent.press(await screen.findByLabelText('Registration'));

  fireEvent.press(screen.getByLabelText('Create tournament'));

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('fills the bracket of 12 teams with the best thirds', async () => {
  const { session } = await createSession(getDemoEmail(DEMO_USER_INDEXES.organizer));
  await renderApp({ session, path: '/tournaments/new' });
  fireEvent.press(await screen.findByLabelText('Format'));
  fireEvent.changeText(screen.getByLabelText('Max teams'), '12');

  fireEvent.press(await screen.findByText('Fill it'));

  expect(await screen.findByText('3 groups of 4, top 2 and 2 best thirds, 25 matches')).toBeOnTheScreen();
});
