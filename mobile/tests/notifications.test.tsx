import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Axios } from 'axios';
import * as Notifications from 'expo-notifications';

import { DEMO_USER_INDEXES, getDemoEmail } from '../../dev/seed/demoAccounts';
import { createSession, renderApp } from './support/renderApp';

function buildNotification(route) {
  return { request: { content: { data: { route } } } };
}

async function launchFromPush(route: string) {
  const { session } = await createSession(getDemoEmail(DEMO_USER_INDEXES.host));
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNotification(route) });
  await renderApp({ session });
}

it('opens the screen of the push that launched the app', async () => {
  await launchFromPush('/settings/notifications');

  expect(await screen.findByRole('switch', { name: 'Chat messages' })).toBeOnTheScreen();
});

it('shows a banner only for a push about another screen', async () => {
  await launchFromPush('/notifications');
  await screen.findByLabelText('Notification settings');

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const behaviors = await Promise.all(
    ['/notifications', '/teams/1'].map(buildNotification).map(handleNotification),
  );

  expect(behaviors).toMatchObject([{ shouldShowBanner: false }, { shouldShowBanner: true }]);
});

it('uploads the token once the permission is granted, and again when it rotates', async () => {
  const [token, rotatedToken] = [randomUUID(), randomUUID()];
  const requestSpy = jest.spyOn(Axios.prototype, 'request');
  const listUploadedTokens = () =>
    requestSpy.mock.calls.filter(([{ url }]) => url === '/me/push-device').map(([{ data }]) => data.token);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'android', data: token });
  await launchFromPush('/settings/notifications');

  fireEvent.press(await screen.findByRole('button', { name: 'Notify me' }));
  await waitFor(() => expect(listUploadedTokens()).toEqual([token]));
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  emitToken({ type: 'android', data: rotatedToken });

  await waitFor(() => expect(listUploadedTokens()).toEqual([token, rotatedToken]));
});
