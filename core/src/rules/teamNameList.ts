import { normalizeSingleLineText } from './text';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
// A comma, semicolon or tab ends a cell, except inside double quotes.
const CELL = /[,;\t]( *"(?:[^"]|"")*"[^,;\t]*|[^,;\t]*)/g;
// A spreadsheet quotes a cell that holds a line break.
const WHOLE_QUOTED_CELL = /(^|[,;\t])("(?:[^"]|"")*")(?=[,;\t]|$)/gm;
const QUOTED_CELL = /^"(.*)"$/;
const BULLET = /^(?:(?:[-–—*•◦▪‣·●○■>+✅✔☑⚽\uF0B7]|\[[ xX]?\])\uFE0F?\s*)+/u;
// Matches "1.", "2)", "(3)", "4 -", "5:", "#6" and keycap digits, but not "1860 Monaco" or "4-4-2".
const NUMBERING = /^(?:\(?\d{1,2}\s?(?:[.)°]+|[:–—-])(?!\d)|#\d{1,2}\s|(?:\d\uFE0F?\u20E3)+)/u;
const BOLD_MARKUP = /^[\s*]+|[\s*]+$/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ROW_NUMBER = /^\d{1,2}(?:\.0)?$/;
// A heading that ends in a colon, a code fence, or the separator line of a spreadsheet export.
const NON_NAME_LINE = /:$|^```|^sep=$/;
const TOTAL_ROW_LABEL = /^total[ei]?$/i;
const NAME_COLUMN_HEADER = /^(?:teams?|(?:team[ _])?names?|squadr[ae]|nome(?: squadra)?)$/i;

/** Returns the names in typed or pasted `text`, in order, without list markers, headings and blank entries. */
export function parseTeamNameList(text: string): string[] {
  const rows = joinMultilineCells(text).split(LINE_BREAK).map(parseRow);
  const names = selectNameCells(rows).filter(
    (name) => LETTER_OR_DIGIT.test(name) && !ROW_NUMBER.test(name) && !NON_NAME_LINE.test(name),
  );

  // A number without punctuation is part of a name, as in "11 Leoni", unless the whole list counts up from 1.
  const hasBareNumbering = names.length > 1 && names.every((name, index) => name.startsWith(`${index + 1} `));
  return hasBareNumbering ? names.map((name) => name.replace(/^\d+ /, '')) : names;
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

/** Returns the column under a header such as "Team", or every cell if there is no such header. */
function selectNameCells(rows: string[][]): string[] {
  for (const [rowIndex, cells] of rows.slice(0, -1).entries()) {
    const columnIndex = cells.findIndex((cell) => NAME_COLUMN_HEADER.test(cell));
    if (columnIndex !== -1) {
      return rows
        .slice(rowIndex + 1)
        .map((row) => row[columnIndex] ?? '')
        .filter((cell) => !TOTAL_ROW_LABEL.test(cell));
    }
  }
  return rows.flat();
}

function joinMultilineCells(text: string): string {
  return text.replace(
    WHOLE_QUOTED_CELL,
    (_match, separator: string, cell: string) => separator + normalizeSingleLineText(cell),
  );
}

function parseRow(line: string): string[] {
  // The leading comma gives the first cell a separator like the others.
  return [...`,${line}`.matchAll(CELL)].map(([, cell = '']) => parseCell(cell));
}

function parseCell(cell: string): string {
  const text = normalizeSingleLineText(cell);
  const unquotedText = QUOTED_CELL.exec(text)?.[1]?.replaceAll('""', '"').trim() ?? text;
  return unquotedText.replace(BULLET, '').replace(NUMBERING, '').replace(BOLD_MARKUP, '');
}

function toComparisonKey(name: string): string {
  return name.toLowerCase().replaceAll('’', "'");
}
