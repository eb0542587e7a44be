import { expect, it } from 'vitest';

import { foldSearchText } from './searchText';

it.each([
  [' FORLÌ ', 'forli'],
  ["Forli'", 'forli'],
  ['Sant’Agata  Bolognese', 'sant agata bolognese'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
  ['İstanbul', 'istanbul'],
  ['Москва', 'москва'],
  ['%_\\', ''],
])('folds %j to %j', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
