import { expect, type Page } from '@playwright/test';

import { createNativePropsReader } from './nativeProps';

const SCHEME_SWITCH_TIMEOUT_MS = 3000;

export interface SystemSettings {
  viewport: { width: number; height: number };
  locale: string;
  colorScheme: 'dark' | 'light';
  fontScale: number;
}

export const REGULAR_PHONE: SystemSettings = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  colorScheme: 'dark',
  fontScale: 1,
};

export const SMALL_ITALIAN_PHONE: SystemSettings = {
  ...REGULAR_PHONE,
  viewport: { width: 320, height: 568 },
  locale: 'it-IT',
};

/** Changes the phone under the running app, which keeps its state. */
export async function applySystemSettings(page: Page, settings: SystemSettings) {
  await switchColorScheme(page, settings.colorScheme);
  await page.setViewportSize(settings.viewport);
  await page.evaluate(applyLocaleAndFontScale, settings);
  await page.evaluate(applyTextProps, { ...settings, getNativeProps: await createNativePropsReader(page) });
}

/** The page occasionally misses the media query's change event, so each attempt starts from the other scheme. */
async function switchColorScheme(page: Page, colorScheme: SystemSettings['colorScheme']) {
  const darkRoot = page.locator('html.dark');
  const expectedCount = colorScheme === 'dark' ? 1 : 0;
  if ((await darkRoot.count()) === expectedCount) {
    return;
  }
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(darkRoot).toHaveCount(expectedCount, { timeout: SCHEME_SWITCH_TIMEOUT_MS });
  }).toPass();
}

/** Runs in the page. */
async function applyLocaleAndFontScale({ locale, fontScale }: SystemSettings) {
  if (navigator.languages[0] !== locale) {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }
  document.documentElement.style.textSizeAdjust = `${fontScale * 100}%`;
  visualViewport.dispatchEvent(new Event('resize'));
  // A list mounts further rows in the frame after it is measured.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Runs in the page. Applies the props with which a text limits its size on a phone. */
function applyTextProps({ fontScale, getNativeProps }) {
  const SHRINK_STEP = 0.02;
  const MIN_FITTED_SCALE = 0.7;

  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, svg')) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getNativeProps(element);
    const isFixed = allowFontScaling === false || element instanceof SVGElement;
    let scale = isFixed ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    element.style.textSizeAdjust = scale === fontScale ? '' : `${scale * 100}%`;

    while (adjustsFontSizeToFit && scale > MIN_FITTED_SCALE && element.scrollWidth > element.clientWidth) {
      scale -= SHRINK_STEP;
      element.style.textSizeAdjust = `${scale * 100}%`;
    }
  }
}
