import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Axios, AxiosError } from 'axios';

import { createSession, renderApp } from './support/renderApp';
import { createDrawnTournament } from './support/tournaments';

/** Fails each request to `url` with a network error. Returns the array that receives their bodies. */
function failRequests(url: string) {
  const bodies = [];
  const sendRequest = Axios.prototype.request;
  jest.spyOn(Axios.prototype, 'request').mockImplementation(function (config) {
    if (config.url !== url) {
      return sendRequest.call(this, config);
    }
    bodies.push(config.data);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  });
  return bodies;
}

async function openReplacementSheet() {
  fireEvent.press(await screen.findByLabelText(/^Navile/));
  fireEvent.press(await screen.findByText('Replace team'));
  return screen.findByLabelText('Name of the new team');
}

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

it('sends a changed delay with a new idempotency key', async () => {
  const { session, api, tournament, path } = await createDrawnTournament();
  const { fixtures } = await api.get(`${path}/schedule`);
  await api.put(`/fixtures/${fixtures[0].id}/booking`, {
    booking: { startsAt: `${tournament.startDate}T10:00:00Z`, pitchNumber: 1, durationMinutes: 25 },
    isClashAccepted: false,
  });
  const bodies = failRequests(`${path}/delays`);
  await renderApp({ session, path: `${path}/console` });
  fireEvent.press(await screen.findByText('Delay all remaining matches'));
  fireEvent.press(await screen.findByLabelText('Delay by 10 min'));
  await waitFor(() => expect(bodies).toHaveLength(1));

  fireEvent.press(screen.getByLabelText('Increase Delay in minutes'));
  fireEvent.press(await screen.findByRole('button', { name: 'Delay by 15 min', disabled: false }));

  await waitFor(() => expect(bodies).toHaveLength(2));
  expect(bodies[1].idempotencyKey).not.toBe(bodies[0].idempotencyKey);
});

it("keeps a replacement team's name when the sheet is closed", async () => {
  const { session, path } = await createDrawnTournament();
  await renderApp({ session, path: `${path}/draw` });
  fireEvent.changeText(await openReplacementSheet(), 'Fossolo 76');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await openReplacementSheet()).toHaveDisplayValue('Fossolo 76');
});
