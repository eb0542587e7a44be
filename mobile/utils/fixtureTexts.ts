import type { Fixture, FixtureResult, FixtureSide, FormatPlan, UpcomingFixture } from '@cinque/core';

import type { CompetitionView } from '../hooks/competition/useCompetitionView';
import type { knockoutRounds } from '../locales/en/fixtures';
import { i18n } from '../locales/i18n';
import { joinFacts } from './text';
import { joinNames } from './tournamentTexts';

const ROUND_KEYS: Record<number, keyof typeof knockoutRounds> = {
  2: 'final',
  4: 'semiFinal',
  8: 'quarterFinal',
  16: 'roundOf16',
  32: 'roundOf32',
};

type RoundTextKind = keyof typeof knockoutRounds.final;
type KnockoutLocation = Pick<Fixture, 'roundTeamCount'> & Partial<Pick<Fixture, 'bracketPosition'>>;
type FixtureLocation = Pick<Fixture, 'stage' | 'round' | 'roundTeamCount'>;

/** Returns, by `kind`: "Semi-finals", "Semi-final 2", "SF2", "to the semi-finals" and so on. */
export function getKnockoutText(
  kind: RoundTextKind,
  { roundTeamCount, bracketPosition }: KnockoutLocation,
): string {
  const roundKey = ROUND_KEYS[roundTeamCount ?? 0] ?? 'roundOf64';
  return i18n.t(`knockoutRounds.${roundKey}.${kind}`, { position: bracketPosition });
}

/** Returns "Round 2", "Semi-finals" or "Third place". */
export function getRoundName(fixture: FixtureLocation): string {
  if (fixture.stage === 'group') {
    return i18n.t('fixtures.round', { round: fixture.round });
  }
  return fixture.stage === 'third_place' ? i18n.t('fixtures.thirdPlace') : getKnockoutText('round', fixture);
}

/** Returns "Group A", or null where all teams share one table. */
export function getGroupName(plan: FormatPlan, label: string | null): string | null {
  return label !== null && plan.groupSizes.length > 1 ? i18n.t('fixtures.group', { label }) : null;
}

/** Returns "Round 2 · Group A" or "Semi-final 2". */
export function getFixtureName(plan: FormatPlan, fixture: Fixture): string {
  return fixture.stage === 'knockout'
    ? getKnockoutText('fixture', fixture)
    : joinFacts(getRoundName(fixture), getGroupName(plan, fixture.groupLabel));
}

export function getPitchName({ pitchNumber }: Pick<Fixture, 'pitchNumber'>): string | null {
  return pitchNumber === null ? null : i18n.t('fixtures.pitch', { pitchNumber });
}

export function getTeamName(view: CompetitionView, teamId: string | null): string {
  return view.teams.get(teamId)?.name ?? i18n.t('fixtures.slots.unknown');
}

/** Returns the name of the team on `side`, or what will fill the slot: "Winner SF2" or "Winner Semi-final 2". */
export function getSlotName(
  view: CompetitionView,
  fixture: Fixture,
  side: FixtureSide,
  feederTextKind: 'code' | 'fixture' = 'code',
): string {
  const { roundTeamCount, bracketPosition } = fixture;
  const teamId = fixture[`team${side}Id`];
  const seed = fixture[`seed${side}`];
  if (teamId !== null || roundTeamCount === null || bracketPosition === null) {
    return getTeamName(view, teamId);
  }
  if (fixture.isAutomatic) {
    return i18n.t('fixtures.slots.vacant');
  }
  if (seed !== null) {
    return getSeedName(view.plan, seed);
  }
  const code = getKnockoutText(feederTextKind, {
    roundTeamCount: roundTeamCount * 2,
    bracketPosition: bracketPosition * 2 - (side === 'A' ? 1 : 0),
  });
  return i18n.t(fixture.stage === 'third_place' ? 'fixtures.slots.loser' : 'fixtures.slots.winner', { code });
}

/** Names the qualifier that will take `seed`. The seeds go to the group winners first, then the runners-up. */
function getSeedName({ groupSizes }: FormatPlan, seed: number): string {
  const position = formatOrdinal(Math.ceil(seed / groupSizes.length));
  return i18n.t(groupSizes.length === 1 ? 'fixtures.slots.tablePosition' : 'fixtures.slots.groupPosition', {
    position,
  });
}

export function getPairingName(view: CompetitionView, fixture: Fixture): string {
  return i18n.t('fixtures.pairing', {
    teamA: getSlotName(view, fixture, 'A'),
    teamB: getSlotName(view, fixture, 'B'),
  });
}

export function getUpcomingPairingName({ teamAName, teamBName }: UpcomingFixture): string {
  const unknownName = i18n.t('fixtures.slots.unknown');
  return i18n.t('fixtures.pairing', { teamA: teamAName ?? unknownName, teamB: teamBName ?? unknownName });
}

export function formatOrdinal(count: number): string {
  return i18n.t('fixtures.position', { count, ordinal: true });
}

export function formatScore({ scoreA, scoreB }: FixtureResult): string | null {
  return scoreA === null ? null : `${scoreA}–${scoreB}`;
}

/** Returns what the score does not tell: "4–3 on penalties", "Forfeit", "Void" and so on. */
export function getResultNote({ status, penaltiesA, penaltiesB }: FixtureResult): string | null {
  if (penaltiesA !== null) {
    return i18n.t('fixtures.onPenalties', { penaltiesA, penaltiesB });
  }
  return status === 'pending' || status === 'played' ? null : i18n.t(`fixtures.statuses.${status}`);
}

export function describeResult(result: FixtureResult): string {
  return joinFacts(formatScore(result), getResultNote(result)) || i18n.t('fixtures.statuses.pending');
}

export function listTeamNames(view: CompetitionView, teamIds: string[]): string {
  return joinNames(teamIds.map((teamId) => getTeamName(view, teamId)));
}

/** Returns "1st in Group A", or "1st in the table" without `groupLabel`. */
export function describeGroupPosition(rank: number, groupLabel: string | null): string {
  const position = formatOrdinal(rank);
  return i18n.t(groupLabel === null ? 'fixtures.slots.tablePosition' : 'fixtures.positionInGroup', {
    position,
    groupLabel,
  });
}

/** Names a pair of `pairKnockoutSeeds`: "Quarter-final 2", or "Bye to the semi-finals" if it has one team. */
export function getFirstRoundName(plan: FormatPlan, pairIndex: number, pairTeamCount: number): string {
  const roundTeamCount = plan.knockoutTeamCount + plan.byeCount;
  return pairTeamCount === 2
    ? getKnockoutText('fixture', { roundTeamCount, bracketPosition: pairIndex + 1 })
    : i18n.t('bracket.byeTo', {
        round: getKnockoutText('destination', { roundTeamCount: roundTeamCount / 2 }),
      });
}
