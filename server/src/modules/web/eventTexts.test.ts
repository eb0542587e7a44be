import { expect, it } from 'vitest';

import { sports as englishSports } from '../../../../mobile/locales/en/sports';
import { sports as italianSports } from '../../../../mobile/locales/it/sports';
import { EVENT_TEXTS } from './eventTexts';

it.each([
  ['en', englishSports],
  ['it', italianSports],
] as const)("gives web pages and calendars the app's sport names in %s", (language, expected) => {
  expect(EVENT_TEXTS[language].sports).toEqual(expected);
});
