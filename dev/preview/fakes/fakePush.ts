import type { PushAdapter, PushPermission } from '@cinque/mobile/adapters/push';

import { requestPermission, usePermissionStore } from '../permissions';

// The phone frame and the end-to-end tests share this origin: they read the token, and store the route of a tap.
const TOKEN_KEY = 'push:token';
const TAPPED_ROUTE_KEY = 'push:tapped-route';

function getPermission(): Promise<PushPermission> {
  return Promise.resolve(usePermissionStore.getState().notifications ?? 'requestable');
}

export const fakePush: PushAdapter = {
  getPermission,
  requestPermission: () => requestPermission('notifications').then(getPermission),

  register() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ gateway: 'fcm', token });
  },

  onTap(listener) {
    function reportTap(): void {
      const route = localStorage.getItem(TAPPED_ROUTE_KEY);
      if (route !== null) {
        localStorage.removeItem(TAPPED_ROUTE_KEY);
        listener(route);
      }
    }
    reportTap();
    addEventListener('storage', reportTap);
    return () => removeEventListener('storage', reportTap);
  },

  // The token never changes, and the frame lists the pushes beside the phone.
  onTokenChange: () => () => undefined,
  onReceive: () => () => undefined,
  dismissPushes: () => Promise.resolve(),
};
