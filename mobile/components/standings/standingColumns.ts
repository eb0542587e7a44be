import { getGoalDifference, type StandingRow } from '@cinque/core';
import { useMemo } from 'react';
import { type TextStyle, useWindowDimensions } from 'react-native';

/** Both widths are for the default text size. A column shows from `minWindowWidth`, so team names keep their room. */
const COLUMNS = [
  { name: 'played', width: 25, minWindowWidth: 280 },
  { name: 'won', width: 25, minWindowWidth: 360 },
  { name: 'drawn', width: 25, minWindowWidth: 360 },
  { name: 'lost', width: 25, minWindowWidth: 360 },
  { name: 'goalDifference', width: 32, minWindowWidth: 0 },
  { name: 'points', width: 30, minWindowWidth: 0 },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

export interface StandingColumn {
  name: ColumnName;
  style: TextStyle;
}

/** Returns the columns for the current window width and text size. They keep their identity between renders. */
export function useStandingColumns(): StandingColumn[] {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return useMemo(
    () =>
      COLUMNS.filter(({ minWindowWidth }) => windowWidth / fontScale >= minWindowWidth).map(
        ({ name, width }) => ({ name, style: { width: width * fontScale, textAlign: 'center' } }),
      ),
    [windowWidth, fontScale],
  );
}

export function formatStandingValue(row: StandingRow, column: ColumnName): string {
  if (column !== 'goalDifference') {
    return String(row[column]);
  }
  const difference = getGoalDifference(row);
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}
