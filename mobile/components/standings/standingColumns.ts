import { getGoalDifference, type StandingRow } from '@cinque/core';
import { useWindowDimensions } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';

const COLUMN_WIDTHS = { played: 25, won: 25, drawn: 25, lost: 25, goalDifference: 34, points: 32 };

export type StandingColumn = keyof typeof COLUMN_WIDTHS;

const ALL_COLUMNS: StandingColumn[] = ['played', 'won', 'drawn', 'lost', 'goalDifference', 'points'];
const ESSENTIAL_COLUMNS: StandingColumn[] = ['played', 'goalDifference', 'points'];

/** Returns the columns that leave room for team names at the current window width and text size. */
export function useStandingColumns(): { name: StandingColumn; width: number }[] {
  const { fontScale } = useWindowDimensions();
  const names = useIsNarrow() ? ESSENTIAL_COLUMNS : ALL_COLUMNS;
  return names.map((name) => ({ name, width: COLUMN_WIDTHS[name] * fontScale }));
}

export function formatStandingValue(row: StandingRow, column: StandingColumn): string {
  if (column !== 'goalDifference') {
    return String(row[column]);
  }
  const difference = getGoalDifference(row);
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}
