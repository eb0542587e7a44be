import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fakeSocialSignIn } from '../../dev/fakes/mobile/fakeSocialSignIn';
import { createSession, generateEmail, renderApp } from './support/renderApp';

jest.mock('expo-sharing');

/** Opens Settings as a new user, exports their data, and returns the shared file. */
async function exportNewAccount(email) {
  const { session, api } = await createSession(email);
  await api.put('/me/profile', { displayName: 'Anna Verdi', sports: ['five_a_side'], level: 3 });
  await renderApp({ path: '/settings', session: { ...session, hasProfile: true } });
  shareAsync.mockClear();

  fireEvent.press(await screen.findByText('Export my data'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}

it('writes the export to a file and shares it', async () => {
  const email = generateEmail();

  const file = await exportNewAccount(email);

  expect(JSON.parse(await file.text()).profile.email).toBe(email);
});

it('deletes the exported file with the account', async () => {
  const file = await exportNewAccount(generateEmail());

  fireEvent.press(screen.getByText('Delete account'));
  fireEvent.press(await screen.findByLabelText('Delete my account'));
  fireEvent.press(await screen.findByLabelText('Delete for good'));

  expect(await screen.findByText(/^Your account is deleted/)).toBeOnTheScreen();
  expect(file.exists).toBe(false);
});

it("opens Profile setup with the provider's name after a first social sign-in", async () => {
  await renderApp({ adapters: { socialSignIn: fakeSocialSignIn } });

  fireEvent.press(await screen.findByLabelText('Continue with Google'));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Guido Gamberini');
});

it('shows no button for a provider that the build lacks', async () => {
  await renderApp({ adapters: { socialSignIn: { ...fakeSocialSignIn, listProviders: () => ['apple'] } } });

  await screen.findByLabelText('Continue with Apple');

  expect(screen.queryByLabelText('Continue with Google')).toBeNull();
});

it("offers a retry when the provider's sheet fails", async () => {
  const toast = { showToast: jest.fn(), dismissToast: jest.fn() };
  const requestAuthorization = jest.fn().mockRejectedValue(new Error('ERR_REQUEST_FAILED'));
  await renderApp({ adapters: { toast, socialSignIn: { ...fakeSocialSignIn, requestAuthorization } } });

  fireEvent.press(await screen.findByLabelText('Continue with Apple'));

  await waitFor(() => expect(toast.showToast).toHaveBeenCalled());
  expect(toast.showToast.mock.lastCall[0]).toMatchObject({
    text: "That sign-in didn't go through. Try again, or use your email.",
    action: { label: 'Retry' },
  });
});
