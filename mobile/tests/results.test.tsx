import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import * as fixtureTeams from '../components/competition/FixtureTeams';
import { createSession, renderApp } from './support/renderApp';

/** Opens the Schedule tab of a new group of four, whose top three reach the knockout stage, as its organizer. */
async function renderDrawnTournament() {
  const { session, api } = await createSession(getDemoEmail(DEMO_USER_INDEXES.organizer));
  const { tournaments } = await api.get('/home');
  const template = await api.get(
    `/tournaments/${tournaments.find(({ status }) => status === 'registration').id}`,
  );
  const { id } = await api.post('/tournaments', {
    ...template,
    idempotencyKey: randomUUID(),
    name: 'Coppa di Prova',
    venueId: template.venue.id,
    visibility: 'private',
    isOfficial: false,
    advancePerGroup: 3,
  });
  await api.post(`/tournaments/${id}/named-teams`, { names: ['Pratello', 'Navile', 'Borgo', 'Savena'] });
  await api.post(`/tournaments/${id}/draw`);
  await renderApp({ session, path: `/tournaments/${id}?tab=schedule` });
}

async function openFirstResultSheet() {
  fireEvent.press((await screen.findAllByLabelText(/^Enter result: /))[0]);
  await screen.findByLabelText('Save result');
}

async function saveWinOfFirstTeam() {
  fireEvent.press(screen.getAllByLabelText(/^Increase /)[0]);
  fireEvent.press(screen.getByLabelText('Save result'));
  await screen.findByText('FT');
}

it('renders only the schedule row whose result was saved', async () => {
  const renderTeams = jest.spyOn(fixtureTeams, 'FixtureTeams');
  await renderDrawnTournament();
  await openFirstResultSheet();
  renderTeams.mockClear();

  await saveWinOfFirstTeam();

  expect(new Set(renderTeams.mock.calls.map(([props]) => props.fixture.sequence))).toEqual(new Set([1]));
});

it('shows a saved result in the table', async () => {
  await renderDrawnTournament();
  await openFirstResultSheet();
  await saveWinOfFirstTeam();

  fireEvent.press(screen.getByText('Standings'));

  expect(await screen.findByLabelText(/^1st, \w+, 3 points, played 1/)).toBeOnTheScreen();
});

it('draws a bye and an open slot in the bracket', async () => {
  await renderDrawnTournament();

  fireEvent.press(await screen.findByText('Bracket'));

  expect(await screen.findByText('Bye · seed 1')).toBeOnTheScreen();
  expect(screen.getByText('Winner SF2')).toBeOnTheScreen();
});
