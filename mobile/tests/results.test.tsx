import { fireEvent, screen } from '@testing-library/react-native';

import * as fixtureTeams from '../components/competition/FixtureTeams';
import { renderApp } from './support/renderApp';
import { createDrawnTournament } from './support/tournaments';

async function renderDrawnTournament() {
  const { session, path } = await createDrawnTournament();
  await renderApp({ session, path: `${path}?tab=schedule` });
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

it('keeps an unsaved score when the result sheet is closed', async () => {
  await renderDrawnTournament();
  await openFirstResultSheet();
  fireEvent.changeText(screen.getAllByDisplayValue('0')[0], '7');

  fireEvent.press(screen.getByLabelText('Close'));
  await openFirstResultSheet();

  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
  expect(screen.getByText('You have unsaved changes.')).toBeOnTheScreen();
});

it('draws a bye and an open slot in the bracket', async () => {
  await renderDrawnTournament();

  fireEvent.press(await screen.findByText('Bracket'));

  expect(await screen.findByText('Bye · seed 1')).toBeOnTheScreen();
  expect(screen.getByText('Winner SF2')).toBeOnTheScreen();
});
