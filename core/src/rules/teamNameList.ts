import { normalizeMultilineText, normalizeSingleLineText } from './text';

// "1.", "2)", "(3)", "4 -", "5:", "#6" and keycap digits. "1860 Monaco" and "4-4-2" are names.
const NUMBERING = /^(?:\(?\d{1,2}\s?(?:[.)°]+|[:–—-])(?!\d)|#\d{1,2}\s|(?:\d\uFE0F?\u20E3)+)/u;
const BULLET = /^(?:(?:[-–—*•◦▪‣·●○■>+✅✔☑⚽]|\[[ xX]?\])\uFE0F?\s*)+/u;
// A comma, semicolon or tab ends a cell, except inside double quotes.
const CELL = /[^,;\t"]*"(?:[^"]|"")*"[^,;\t]*|[^,;\t]+/g;
const QUOTED_CELL = /^"(.*)"$/;
const ROW_NUMBER_CELL = /^\s*\d{1,2}[,;\t]/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the names in typed or pasted `text`, in order, without list markers and blank entries. */
export function parseTeamNameList(text: string): string[] {
  return normalizeMultilineText(text.replace(/[\v\f\u0085\u2028\u2029]/g, '\n'))
    .split('\n')
    .flatMap((line) => line.replace(ROW_NUMBER_CELL, '').match(CELL) ?? [])
    .map(parseCell)
    .filter((name) => LETTER_OR_DIGIT.test(name));
}

/** Splits `names` by whether they repeat an earlier name or one of `existingNames`, ignoring case. */
export function partitionTeamNames(
  names: string[],
  existingNames: string[],
): { newNames: string[]; duplicateNames: string[] } {
  const seenKeys = new Set(existingNames.map(toComparisonKey));
  const newNames: string[] = [];
  const duplicateNames: string[] = [];
  for (const name of names) {
    const key = toComparisonKey(name);
    (seenKeys.has(key) ? duplicateNames : newNames).push(name);
    seenKeys.add(key);
  }
  return { newNames, duplicateNames };
}

function parseCell(cell: string): string {
  const name = normalizeSingleLineText(cell).replace(BULLET, '').replace(NUMBERING, '').trim();
  return QUOTED_CELL.exec(name)?.[1]?.replaceAll('""', '"').trim() ?? name;
}

function toComparisonKey(name: string): string {
  return name.toLowerCase().replaceAll('’', "'");
}
