import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';

import { nativePush } from '../../adapters/native/nativePush';

function buildNotification(data) {
  return { request: { content: { data } } };
}

afterEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    { reply: { status: 'granted', granted: true, canAskAgain: true }, expected: 'granted' },
    { reply: { status: 'denied', granted: false, canAskAgain: true }, expected: 'requestable' },
    { reply: { status: 'denied', granted: false, canAskAgain: false }, expected: 'denied' },
  ])('is $expected for $reply', async ({ reply, expected }) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(reply);

    expect(await nativePush.getPermission()).toBe(expected);
  });

  it('is requested after the channel of each kind exists', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return { granted: true };
    });

    await nativePush.requestPermission();

    expect(channelIds).toEqual(['invite', 'tournament', 'message']);
  });
});

describe('register', () => {
  it.each([
    { type: 'android', environment: null, gateway: 'fcm' },
    { type: 'ios', environment: 'development', gateway: 'apns_sandbox' },
    { type: 'ios', environment: 'production', gateway: 'apns' },
    { type: 'ios', environment: null, gateway: 'apns' },
  ])('selects $gateway for $type with environment $environment', async ({ type, environment, gateway }) => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type, data: 'token' });
    getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

    expect(await nativePush.register()).toEqual({ gateway, token: 'token' });
  });
});

describe('onTap', () => {
  it('clears the response that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification({ route: '/teams/1' }),
    });

    nativePush.onTap(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it.each([
    { data: { route: '/matches/1?tab=chat' }, expectedRoute: '/matches/1?tab=chat' },
    { data: { route: '//example.com' }, expectedRoute: '/notifications' },
    { data: null, expectedRoute: '/notifications' },
  ])('reports $expectedRoute for the data $data', ({ data, expectedRoute }) => {
    const listener = jest.fn();
    nativePush.onTap(listener);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({ notification: buildNotification(data) });

    expect(listener.mock.calls).toEqual([[expectedRoute]]);
  });
});
