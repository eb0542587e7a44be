import type { NetworkAdapter } from '@cinque/mobile/adapters/network';

export const fakeNetwork: NetworkAdapter = {
  watchConnection(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
