import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTeamNameList, partitionTeamNames } from './teamNameList';

describe('parseTeamNameList', () => {
  it.each([
    ['one name a line', 'Real Pratello\nBorgo City'],
    ['CRLF line breaks', 'Real Pratello\r\nBorgo City\r\n'],
    ['Unicode line separators', 'Real Pratello\u2028Borgo City'],
    ['blank rows and rules', '\n Real Pratello \n\n---\n,,\nBorgo City\n'],
    ['commas', 'Real Pratello, Borgo City,'],
    ['semicolons', 'Real Pratello;Borgo City'],
    ['tabs', 'Real Pratello\tBorgo City'],
    ['numbers with a full stop', '1. Real Pratello\n10.Borgo City'],
    ['numbers with parentheses', '1) Real Pratello\n(2) Borgo City'],
    ['numbers with a dash', '1 - Real Pratello\n2 – Borgo City'],
    ['consecutive bare numbers', '1 Real Pratello\n2 Borgo City'],
    ['a numbered list from a word processor', '1.\tReal Pratello\n2.\tBorgo City'],
    ['a numbered list with empty spots', '1. Real Pratello\n2. Borgo City\n3.\n4'],
    ['a column of row numbers', '1\tReal Pratello\n2,Borgo City'],
    ['bullets', '• Real Pratello\n- Borgo City'],
    ['emoji markers', '1️⃣ Real Pratello\n⚽️ Borgo City'],
    ['checkboxes', '- [x] Real Pratello\n- [ ] Borgo City'],
    ['bold markup from a chat', '1. *Real Pratello*\n**Borgo City**'],
    ['a heading with a colon', 'Teams for Saturday:\nReal Pratello\nBorgo City'],
    ['a column header', 'Squadra\nReal Pratello\nBorgo City'],
    [
      'a table with a title and other columns',
      'Summer Cup\nCaptain\tTeam\tPaid\nLuca\tReal Pratello\tyes\n\tBorgo City',
    ],
    ['a table with a total row', 'Squadra;Quota\nReal Pratello;50\nBorgo City;50\nTotale;100'],
    ['a line break inside a cell', 'Team\tNotes\nReal Pratello\t"paid\nlate"\n"Borgo\nCity"'],
    ['a code fence', '```csv\nReal Pratello\nBorgo City\n```'],
    ['quoted cells', '"Real Pratello","Borgo City"'],
    ['invisible characters', '\uFEFFReal\u00A0Pratello\n1. \u2060Borgo  City'],
  ])('reads %s', (_description, text) => {
    expect(parseTeamNameList(text)).toEqual(['Real Pratello', 'Borgo City']);
  });

  it.each([
    '1860 Monaco',
    '4-4-2',
    '11 Leoni',
    '2.0 United',
    'A.C. Picchia',
    'Bar "Da Gino"',
    'Forlì',
    '1909',
  ])('keeps the name %s whole', (name) => {
    expect(parseTeamNameList(name)).toEqual([name]);
  });

  it('keeps a comma inside a quoted cell', () => {
    expect(parseTeamNameList('"Veni, Vidi, Vici",Borgo City')).toEqual(['Veni, Vidi, Vici', 'Borgo City']);
  });

  it('returns the same names for any marker and separator', () => {
    const property = fc.property(
      fc.array(fc.stringMatching(/^[A-Z][a-z]{2,8} [A-Z][a-z]{2,8}$/), { minLength: 1, maxLength: 64 }),
      fc.constantFrom('', '- ', '• ', 'N. ', 'N) '),
      fc.constantFrom('\n', '\r\n', '\n\n', ', ', ';', '\t'),
      (names, marker, separator) => {
        const text = names
          .map((name, index) => marker.replace('N', String(index + 1)) + name)
          .join(separator);

        expect(parseTeamNameList(text)).toEqual(names);
      },
    );

    fc.assert(property, { seed: 64 });
  });
});

describe('partitionTeamNames', () => {
  it('keeps the first spelling of a repeated name', () => {
    expect(partitionTeamNames(['Borgo City', 'BORGO CITY'], [])).toEqual({
      newNames: ['Borgo City'],
      duplicateNames: ['BORGO CITY'],
    });
  });

  it('matches an existing name that has the other apostrophe', () => {
    expect(partitionTeamNames(['L’Aquila'], ["l'aquila"]).newNames).toEqual([]);
  });
});
