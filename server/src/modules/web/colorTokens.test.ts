import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { THEME_COLORS } from '../../../../mobile/constants/colors';
import { PACKAGE_DIRECTORY } from '../../packageDirectory';

it("gives web pages the values of the app's colour tokens", async () => {
  const stylesheet = await readFile(`${PACKAGE_DIRECTORY}web/assets/site.css`, 'utf8');

  const [light, dark] = stylesheet
    .match(/:root \{[^}]+\}/g)
    .map((rule) =>
      Object.fromEntries(
        [...rule.matchAll(/--([\w-]+): (#\w+)/g)].map(([, name, value]) => [name, value.toUpperCase()]),
      ),
    );

  expect([light, dark]).toMatchObject([
    { background: expect.any(String) },
    { background: expect.any(String) },
  ]);
  expect(THEME_COLORS).toMatchObject({ light, dark });
});
