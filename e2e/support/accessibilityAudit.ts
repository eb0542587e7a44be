import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createNativePropsReader } from './nativeProps';

/** The rules that also hold for a phone's screen reader; the others concern HTML documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

/** Lists the visible screen's controls that lack a name, a state or a thumb-sized target, and its low-contrast text. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .exclude('[aria-hidden=true]')
    // axe misreads a placeholder's colour, which is a token that contrast.test.ts covers.
    .exclude(':placeholder-shown')
    .setLegacyMode()
    .analyze();

  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any: checks }) =>
          `${checks[0]?.message ?? id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    ),
    ...(await page.evaluate(listUnlabelledEmptyFields)),
    ...(await page.evaluate(listSmallTargets, await createNativePropsReader(page))),
  ];
}

/** Runs in the page. Excluding the empty fields from axe also exempts them from its `label` rule. */
function listUnlabelledEmptyFields(): string[] {
  return [...document.querySelectorAll<HTMLInputElement>(':placeholder-shown:not([aria-label])')]
    .filter((field) => field.checkVisibility() && !field.closest('[aria-hidden=true]'))
    .map((field) => `field without a label: ${field.placeholder}`);
}

/** Runs in the page. */
function listSmallTargets(getNativeProps): string[] {
  const MIN_TARGET_SIZE = 44;
  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

  return [...document.querySelectorAll<HTMLElement>(roles.map((role) => `[role=${role}]`).join())]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [dir=auto]'))
    .flatMap((element) => {
      const { hitSlop = 0 } = getNativeProps(element);
      const [top, right, bottom, left] = ['top', 'right', 'bottom', 'left'].map((side) =>
        typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0),
      );
      const width = element.offsetWidth + left + right;
      const height = element.offsetHeight + top + bottom;
      return Math.min(width, height) < MIN_TARGET_SIZE
        ? `target of ${width} by ${height}: ${element.ariaLabel ?? element.textContent}`
        : [];
    });
}
