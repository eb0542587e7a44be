import type { FormatPlanErrorCode } from '../contracts/fixtures';
import { getGroupSizes } from './groups';
import { getBracketSize } from './knockoutSeeds';

const MIN_STAGE_TEAMS = 2;
const MIN_THIRD_PLACE_TEAMS = 4;

/** `planFormat` ignores the settings that do not apply to `format`. */
export interface FormatSettings {
  format: 'groups' | 'knockout' | 'mixed';
  legCount: 1 | 2;
  /** A maximum. Null gives the groups format one table. */
  groupSize: number | null;
  advancePerGroup: number | null;
  /** How many of the teams placed just below `advancePerGroup` also qualify. */
  bestNextPlacedCount: number;
  hasThirdPlaceMatch: boolean;
}

export interface FormatPlan {
  /** Largest first. Empty without a group stage. */
  groupSizes: number[];
  legCount: 1 | 2;
  /** These two are 0 unless groups lead to a knockout stage. */
  advancePerGroup: number;
  bestNextPlacedCount: number;
  /** 0 without a knockout stage. */
  knockoutTeamCount: number;
  byeCount: number;
  hasThirdPlaceMatch: boolean;
  matchCount: number;
}

interface FormatError {
  errorCode: FormatPlanErrorCode;
  /** The setting to change. */
  field: keyof FormatSettings;
}

export type FormatPlanResult = { isValid: true; plan: FormatPlan } | ({ isValid: false } & FormatError);

/** Returns the stages that `settings` give for `teamCount` teams, or the reason why they cannot work. */
export function planFormat(settings: FormatSettings, teamCount: number): FormatPlanResult {
  const plan = buildFormatPlan(settings, teamCount);
  const error = findFormatError(settings, plan, teamCount);
  return error ? { isValid: false, ...error } : { isValid: true, plan };
}

/** Returns the plan without validating it, for the settings of a tournament that is already drawn. */
export function buildFormatPlan(settings: FormatSettings, teamCount: number): FormatPlan {
  const { format } = settings;
  const groupSizes = format === 'knockout' ? [] : getGroupSizes(teamCount, settings.groupSize || teamCount);
  const legCount = format === 'knockout' ? 1 : settings.legCount;
  const advancePerGroup = format === 'mixed' ? (settings.advancePerGroup ?? 0) : 0;
  const bestNextPlacedCount = format === 'mixed' ? settings.bestNextPlacedCount : 0;
  const hasThirdPlaceMatch = format !== 'groups' && settings.hasThirdPlaceMatch;
  const knockoutTeamCount =
    format === 'knockout' ? teamCount : groupSizes.length * advancePerGroup + bestNextPlacedCount;

  const groupMatchCount = groupSizes.reduce((sum, size) => sum + (legCount * size * (size - 1)) / 2, 0);
  const knockoutMatchCount = Math.max(knockoutTeamCount - 1, 0) + (hasThirdPlaceMatch ? 1 : 0);
  return {
    groupSizes,
    legCount,
    advancePerGroup,
    bestNextPlacedCount,
    knockoutTeamCount,
    byeCount: knockoutTeamCount === 0 ? 0 : getBracketSize(knockoutTeamCount) - knockoutTeamCount,
    hasThirdPlaceMatch,
    matchCount: groupMatchCount + knockoutMatchCount,
  };
}

function findFormatError(settings: FormatSettings, plan: FormatPlan, teamCount: number): FormatError | null {
  const { groupSizes, advancePerGroup, knockoutTeamCount } = plan;
  const isMixed = settings.format === 'mixed';
  if (teamCount < MIN_STAGE_TEAMS) {
    return { errorCode: 'FORMAT_TOO_FEW_TEAMS', field: 'format' };
  }
  if (isMixed && (!settings.groupSize || advancePerGroup === 0)) {
    const field = settings.groupSize ? 'advancePerGroup' : 'groupSize';
    return { errorCode: 'FORMAT_GROUP_SETTINGS_MISSING', field };
  }
  if (groupSizes.some((size) => size < MIN_STAGE_TEAMS)) {
    return { errorCode: 'FORMAT_GROUP_TOO_SMALL', field: 'groupSize' };
  }
  if (groupSizes.some((size) => size < advancePerGroup)) {
    return { errorCode: 'FORMAT_TOO_MANY_ADVANCE', field: 'advancePerGroup' };
  }
  if (plan.bestNextPlacedCount > groupSizes.filter((size) => size > advancePerGroup).length) {
    return { errorCode: 'FORMAT_TOO_MANY_NEXT_PLACED', field: 'bestNextPlacedCount' };
  }
  if (isMixed && knockoutTeamCount < MIN_STAGE_TEAMS) {
    return { errorCode: 'FORMAT_TOO_FEW_QUALIFIERS', field: 'advancePerGroup' };
  }
  if (plan.hasThirdPlaceMatch && knockoutTeamCount < MIN_THIRD_PLACE_TEAMS) {
    return { errorCode: 'FORMAT_THIRD_PLACE_IMPOSSIBLE', field: 'hasThirdPlaceMatch' };
  }
  return null;
}
