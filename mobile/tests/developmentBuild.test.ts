import { expo } from '../../dev/phone/package.json';
import { appRoutes } from './support/appRoutes';

it('imports no native module that the development build does not link', () => {
  const importedNames = [];
  for (const name of expo.autolinking.exclude) {
    jest.doMock(name, () => importedNames.push(name));
  }

  require('../../dev/phone/phoneAdapters');
  appRoutes.keys().forEach((routeFile) => appRoutes(routeFile));

  expect(importedNames).toEqual([]);
});
