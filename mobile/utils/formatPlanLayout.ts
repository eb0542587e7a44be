import { type FormatPlan, pairKnockoutSeeds } from '@cinque/core';

const TABLE_GAP = 4;
const TABLE_PADDING_RATIO = 0.14;
const MAX_TABLE_PADDING = 8;
const ROW_THICKNESS_RATIO = 0.5;
const MAX_ROW_THICKNESS = 8;
/** Rows shorten by up to this share down a table, as points do. */
const ROW_TAPER_RATIO = 0.7;

export interface Size {
  width: number;
  height: number;
}

export type RowOutcome = 'qualified' | 'bestNextPlaced' | 'other';

interface GroupsLayout {
  tables: (Size & { x: number; y: number })[];
  /** One SVG path segment per team. */
  rows: { outcome: RowOutcome; path: string }[];
  rowThickness: number;
}

/** Fits a grid with one table per group of `plan` into `size`. */
export function layOutGroups(plan: FormatPlan, size: Size): GroupsLayout {
  const { groupSizes } = plan;
  const gridRowCount = Math.round(Math.sqrt(groupSizes.length / 2));
  const columnCount = Math.ceil(groupSizes.length / gridRowCount);
  const width = (size.width + TABLE_GAP) / columnCount - TABLE_GAP;
  const height = (size.height + TABLE_GAP) / gridRowCount - TABLE_GAP;
  const padding = Math.min(Math.min(width, height) * TABLE_PADDING_RATIO, MAX_TABLE_PADDING);
  const rowHeight = (height - 2 * padding) / Math.max(...groupSizes);
  const rowThickness = Math.min(rowHeight * ROW_THICKNESS_RATIO, MAX_ROW_THICKNESS);
  const rowInset = padding + rowThickness / 2;

  const layout: GroupsLayout = { tables: [], rows: [], rowThickness };
  for (const [groupIndex, groupSize] of groupSizes.entries()) {
    const x = (groupIndex % columnCount) * (width + TABLE_GAP);
    const y = Math.floor(groupIndex / columnCount) * (height + TABLE_GAP);
    layout.tables.push({ x, y, width, height });
    for (let rowIndex = 0; rowIndex < groupSize; rowIndex++) {
      const rowWidth = (width - 2 * rowInset) * (1 - (ROW_TAPER_RATIO * rowIndex) / groupSize);
      layout.rows.push({
        outcome: getRowOutcome(plan, groupIndex, rowIndex),
        path: `M${x + rowInset} ${y + padding + (rowIndex + 0.5) * rowHeight}h${rowWidth}`,
      });
    }
  }
  return layout;
}

/** The first groups stand for those of the best next-placed teams. Without a knockout stage, the winner is marked. */
function getRowOutcome(plan: FormatPlan, groupIndex: number, rowIndex: number): RowOutcome {
  if (rowIndex < Math.max(plan.advancePerGroup, 1)) {
    return 'qualified';
  }
  return rowIndex === plan.advancePerGroup && groupIndex < plan.bestNextPlacedCount
    ? 'bestNextPlaced'
    : 'other';
}

/** Returns the SVG path of a bracket for `teamCount` teams that fills `size`. A bye is a straight line. */
export function buildBracketPath(teamCount: number, size: Size): string {
  const firstRoundPairs = pairKnockoutSeeds(teamCount);
  const roundCount = Math.log2(firstRoundPairs.length) + 1;
  const roundWidth = size.width / (roundCount + 0.5);

  const segments: string[] = [];
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const pairCount = firstRoundPairs.length / 2 ** roundIndex;
    const pairHeight = size.height / pairCount;
    const x = roundIndex * roundWidth;
    for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
      const isBye = roundIndex === 0 && firstRoundPairs[pairIndex]?.[1] === null;
      segments.push(
        isBye
          ? `M${x} ${(pairIndex + 0.5) * pairHeight}h${roundWidth}`
          : `M${x} ${(pairIndex + 0.25) * pairHeight}h${roundWidth}v${pairHeight / 2}H${x}`,
      );
    }
  }
  return `${segments.join('')}M${roundCount * roundWidth} ${size.height / 2}H${size.width}`;
}
