import type { TestUser } from '@cinque/dev/testing/factories/users';
import type { Browser, Page, WebSocketRoute } from '@playwright/test';

import { REGULAR_PHONE, SMALL_ITALIAN_PHONE } from './systemSettings';

export interface PhoneOptions {
  /** Signs this user in before the app starts. */
  user?: Pick<TestUser, 'id' | 'token' | 'hasProfile'>;
  path?: string;
  /** A 320 by 568 screen in Italian, where layouts are tightest. */
  isSmallItalian?: boolean;
  permissions?: Partial<Record<'location' | 'camera' | 'photos' | 'notifications', 'granted' | 'denied'>>;
  /** Starts the phone's clock at this time; pass `server.clock.now()` after moving the server's. */
  time?: Date;
}

export interface Phone {
  page: Page;
  uncaughtErrors: string[];
  /** Cuts or restores REST and the socket. The app still loads while offline, so `page.reload()` is a restart. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Cuts or restores only the socket. */
  setSocketReachable: (isReachable: boolean) => Promise<void>;
}

export async function createPhone(
  browser: Browser,
  previewUrl: string,
  options: PhoneOptions,
): Promise<Phone> {
  const { user, path = '/', isSmallItalian, permissions, time } = options;
  const storedValues = {
    permissions: { state: { notifications: 'granted', ...permissions }, version: 0 },
    ...(user && { 'secure:session': { token: user.token, userId: user.id, hasProfile: user.hasProfile } }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const { viewport, locale, colorScheme } = isSmallItalian ? SMALL_ITALIAN_PHONE : REGULAR_PHONE;
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport,
    locale,
    colorScheme,
    // Desktop Chromium ignores `text-size-adjust`, which stands in for the phone's text size.
    isMobile: true,
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  if (time) {
    await context.clock.setSystemTime(time);
  }

  const page = await context.newPage();
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  const network = await controlNetwork(page);
  await page.goto(path);
  return { page, uncaughtErrors, ...network };
}

// Playwright's offline mode leaves an open WebSocket connected, and would also block loading the app.
async function controlNetwork(page: Page): Promise<Pick<Phone, 'setOnline' | 'setSocketReachable'>> {
  const openSockets: WebSocketRoute[] = [];
  let isSocketReachable = true;

  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.getItem('isOnline') !== 'false' });
  });
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (isSocketReachable) {
      openSockets.push(socket, socket.connectToServer());
    } else {
      await socket.close();
    }
  });

  async function setSocketReachable(isReachable: boolean) {
    isSocketReachable = isReachable;
    if (!isReachable) {
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    }
  }

  async function setOnline(isOnline: boolean) {
    await (isOnline
      ? page.unroute('**/api/**')
      : page.route('**/api/**', (route) => route.abort('internetdisconnected')));
    await setSocketReachable(isOnline);
    await page.evaluate((value) => {
      sessionStorage.setItem('isOnline', String(value));
      dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }

  return { setOnline, setSocketReachable };
}
