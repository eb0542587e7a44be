import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { ROOT_DIRECTORY } from '@cinque/dev/environment';
import { expect, type Page } from '@playwright/test';

import { auditAccessibility } from './accessibilityAudit';
import { auditLayout } from './layoutAudit';
import {
  applySystemSettings,
  REGULAR_PHONE,
  SMALL_ITALIAN_PHONE,
  type SystemSettings,
} from './systemSettings';

export const WEB_OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}screenshots/web`;

// A spinner never settles, so the number of comparisons is bounded.
const MAX_FRAME_COMPARISONS = 6;
const LARGE_FONT_SCALE = 1.3;

/**
 * Writes `screenshots/<name>.<variant>.png` for each variant of the visible screen, and fails the test
 * on a layout or accessibility fault. Text that ends in an ellipsis is listed in `<name>.truncated.txt`.
 */
export async function captureScreen(page: Page, name: string) {
  const pathPrefix = `${ROOT_DIRECTORY}screenshots/${name}`;
  const variants = listVariants(page);
  const truncatedLines: string[] = [];
  await mkdir(dirname(pathPrefix), { recursive: true });

  for (const [variantName, settings] of Object.entries(variants)) {
    await applySystemSettings(page, settings);
    await writeFile(`${pathPrefix}.${variantName}.png`, await captureSettledFrame(page));

    const { faults, truncatedTexts } = await auditLayout(page);
    if (variantName === 'light') {
      faults.push(...(await auditAccessibility(page)));
    }
    expect.soft(faults, `${name}.${variantName}`).toEqual([]);
    truncatedLines.push(...truncatedTexts.map((text) => `${variantName}: ${text}\n`));
  }

  await applySystemSettings(page, variants.dark);
  await writeFile(`${pathPrefix}.truncated.txt`, truncatedLines.join(''));
}

function listVariants(page: Page): Record<string, SystemSettings> {
  const isSmall = page.viewportSize().width === SMALL_ITALIAN_PHONE.viewport.width;
  const phone = isSmall ? SMALL_ITALIAN_PHONE : REGULAR_PHONE;
  return {
    dark: phone,
    light: { ...phone, colorScheme: 'light' },
    large: { ...phone, colorScheme: 'light', locale: 'it-IT', fontScale: LARGE_FONT_SCALE },
    ...(!isSmall && { small: SMALL_ITALIAN_PHONE }),
  };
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
