import type { Level } from '@cinque/core';

import { i18n } from '../locales/i18n';

export interface LevelRange {
  minLevel: Level;
  maxLevel: Level;
}

export const ANY_LEVEL: LevelRange = { minLevel: 1, maxLevel: 5 };

export function isAnyLevel({ minLevel, maxLevel }: LevelRange): boolean {
  return minLevel === ANY_LEVEL.minLevel && maxLevel === ANY_LEVEL.maxLevel;
}

/** Returns the range after a press on `level`: one press selects a level, and a second extends it to a range. */
export function selectLevel({ minLevel, maxLevel }: LevelRange, level: Level): LevelRange {
  if (minLevel !== maxLevel) {
    return { minLevel: level, maxLevel: level };
  }
  if (level === minLevel) {
    return ANY_LEVEL;
  }
  return level < minLevel ? { minLevel: level, maxLevel } : { minLevel, maxLevel: level };
}

/** Formats as "Any level", "Level 3" or "Level 2–4". */
export function formatLevelRange(range: LevelRange): string {
  return isAnyLevel(range)
    ? i18n.t('filters.anyLevel')
    : i18n.t('levels.number', { level: listBounds(range).join('–') });
}

/** Formats as "Regular" or "Casual – Strong". */
export function formatLevelNames(range: LevelRange): string {
  return listBounds(range)
    .map((level) => i18n.t(`levels.level${level}`))
    .join(' – ');
}

function listBounds({ minLevel, maxLevel }: LevelRange): Level[] {
  return minLevel === maxLevel ? [minLevel] : [minLevel, maxLevel];
}
