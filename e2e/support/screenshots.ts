import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { ROOT_DIRECTORY } from '@cinque/dev/environment';
import { expect, type Page } from '@playwright/test';

export const WEB_OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}screenshots/web`;

// A spinner never settles, so the number of comparisons is bounded.
const MAX_FRAME_COMPARISONS = 6;
const SCHEME_SWITCH_TIMEOUT_MS = 3000;

/** Writes `screenshots/<name>.dark.png` and `screenshots/<name>.light.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await switchColorScheme(page, colorScheme);

    const outputPath = `${ROOT_DIRECTORY}screenshots/${name}.${colorScheme}.png`;
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await captureSettledFrame(page));
  }
}

/** Restarts the app without its cache file, and captures the current screen while `apiPattern` hangs and then fails. */
export async function captureLoadingAndError(page: Page, name: string, apiPattern: string | RegExp) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(apiPattern, (route) => failure.then(() => route.fulfill({ status: 500 })));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.addInitScript(() => localStorage.removeItem('cache:query-cache.json'));
  await page.reload();

  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await page.getByRole('button', { name: 'Try again' }).first().waitFor();
  await captureScreen(page, `${name}-error`);
}

/** The page occasionally misses the media query's change event, so each attempt starts from the other scheme. */
function switchColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const isDark = colorScheme === 'dark';
  return expect(async () => {
    await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html.dark')).toHaveCount(isDark ? 1 : 0, {
      timeout: SCHEME_SWITCH_TIMEOUT_MS,
    });
  }).toPass();
}

/** Captures the open page of the server at each of `widths`, and checks that it does not scroll sideways. */
export async function captureWebPage(page: Page, name: string, widths = [390, 1280]) {
  for (const width of widths) {
    await page.setViewportSize({ width, height: 844 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `${WEB_OUTPUT_DIRECTORY}/${name}-${width}.${colorScheme}.png`,
        fullPage: true,
      });
    }
  }
}

async function captureSettledFrame(page: Page) {
  let frame = await page.screenshot();
  for (let comparisonCount = 0; comparisonCount < MAX_FRAME_COMPARISONS; comparisonCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}
