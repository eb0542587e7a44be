import type { PushAdapter } from '@cinque/mobile/adapters/push';

// A real device token needs a Firebase project or a paid Apple account.
const FAKE_TOKEN = 'development-build-without-push-credentials';

/** Registers with the dev server, whose gateway only records pushes, so none ever arrives. */
export const fakePhonePush: PushAdapter = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  register: () => Promise.resolve({ gateway: 'fcm', token: FAKE_TOKEN }),
  onTokenChange: () => () => undefined,
  onReceive: () => () => undefined,
  onTap: () => () => undefined,
  dismissPushes: () => Promise.resolve(),
};
