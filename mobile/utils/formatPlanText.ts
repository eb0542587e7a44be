import type { FormatPlan } from '@cinque/core';

import { i18n } from '../locales/i18n';

/** Sums up `plan` as "3 groups of 4, top 2 and 2 best thirds, 25 matches". */
export function describeFormatPlan(plan: FormatPlan): string {
  return [
    describeFirstStage(plan),
    plan.legCount === 2 && i18n.t('formatPlan.twoLegs'),
    plan.advancePerGroup > 0 && describeQualifiers(plan),
    plan.byeCount > 0 && i18n.t('formatPlan.byes', { count: plan.byeCount }),
    plan.hasThirdPlaceMatch && i18n.t('formatPlan.thirdPlace'),
    i18n.t('formatPlan.matches', { count: plan.matchCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeFirstStage({ groupSizes, knockoutTeamCount }: FormatPlan): string {
  const [size] = groupSizes;
  if (size === undefined) {
    return i18n.t('formatPlan.knockout', { count: knockoutTeamCount });
  }
  if (groupSizes.length === 1) {
    return i18n.t('formatPlan.oneTable', { count: size });
  }
  const smallestSize = Math.min(...groupSizes);
  return i18n.t(smallestSize === size ? 'formatPlan.equalGroups' : 'formatPlan.unequalGroups', {
    count: groupSizes.length,
    size,
    smallestSize,
  });
}

function describeQualifiers({ advancePerGroup, bestNextPlacedCount }: FormatPlan): string {
  const values = { advancing: advancePerGroup, count: bestNextPlacedCount };
  if (bestNextPlacedCount === 0) {
    return i18n.t('formatPlan.advancing', values);
  }
  if (advancePerGroup === 1) {
    return i18n.t('formatPlan.withBestSeconds', values);
  }
  return i18n.t(advancePerGroup === 2 ? 'formatPlan.withBestThirds' : 'formatPlan.withBestOthers', values);
}
