import { getGoalDifference, type StandingRow } from '@cinque/core';
import { useWindowDimensions } from 'react-native';

/** Both widths are for the default text size. A column shows from `minWindowWidth`, so team names keep their room. */
const COLUMNS = [
  { name: 'played', width: 25, minWindowWidth: 280 },
  { name: 'won', width: 25, minWindowWidth: 360 },
  { name: 'drawn', width: 25, minWindowWidth: 360 },
  { name: 'lost', width: 25, minWindowWidth: 360 },
  { name: 'goalDifference', width: 32, minWindowWidth: 0 },
  { name: 'points', width: 30, minWindowWidth: 0 },
] as const;

type StandingColumn = (typeof COLUMNS)[number]['name'];

/** Returns the columns for the current window width and text size. */
export function useStandingColumns(): { name: StandingColumn; width: number }[] {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return COLUMNS.filter(({ minWindowWidth }) => windowWidth / fontScale >= minWindowWidth).map(
    ({ name, width }) => ({ name, width: width * fontScale }),
  );
}

export function formatStandingValue(row: StandingRow, column: StandingColumn): string {
  if (column !== 'goalDifference') {
    return String(row[column]);
  }
  const difference = getGoalDifference(row);
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}
