import type { Fixture } from '../contracts/fixtures';
import { PENDING_RESULT } from './fixtureResults';
import type { FormatPlan } from './formatPlan';
import { getGroupLabel, splitIntoGroups } from './groups';
import { pairKnockoutSeeds } from './knockoutSeeds';
import { generateRoundRobin } from './roundRobin';

type FixtureDraft = Pick<Fixture, 'id' | 'stage' | 'round'> & Partial<Fixture>;

/** The source of a knockout slot. With neither field, the slot is a bye. */
interface SlotSource {
  seed: number | null;
  feederId: string | null;
}

export interface DrawnGroup {
  label: string;
  /** In seed order. */
  teamIds: string[];
}

/** Returns the groups that `plan` gives `teamIds`, which is in seed order. */
export function drawGroups(plan: FormatPlan, teamIds: string[]): DrawnGroup[] {
  const [largestGroupSize] = plan.groupSizes;
  const groups = largestGroupSize === undefined ? [] : splitIntoGroups(teamIds, largestGroupSize);
  return groups.map((groupTeamIds, index) => ({ label: getGroupLabel(index), teamIds: groupTeamIds }));
}

/** Returns every fixture of `plan` in order of play. `resolveCompetition` fills the knockout slots. */
export function generateFixtures(plan: FormatPlan, teamIds: string[], generateId: () => string): Fixture[] {
  const groupDrafts = drawGroups(plan, teamIds)
    .flatMap((group) =>
      generateRoundRobin(group.teamIds, plan.legCount).map((pairing): FixtureDraft => ({
        ...pairing,
        id: generateId(),
        stage: 'group',
        groupLabel: group.label,
      })),
    )
    .sort((first, second) => first.round - second.round);
  const groupRoundCount = groupDrafts.at(-1)?.round ?? 0;
  const knockoutDrafts =
    plan.knockoutTeamCount === 0 ? [] : generateKnockoutDrafts(plan, groupRoundCount + 1, generateId);

  return [...groupDrafts, ...knockoutDrafts].map((draft, index) => ({
    version: 1,
    sequence: index + 1,
    groupLabel: null,
    roundTeamCount: null,
    bracketPosition: null,
    teamAId: null,
    teamBId: null,
    seedA: null,
    seedB: null,
    feederAId: null,
    feederBId: null,
    isAutomatic: false,
    startsAt: null,
    pitchNumber: null,
    durationMinutes: null,
    ...PENDING_RESULT,
    ...draft,
  }));
}

function generateKnockoutDrafts(
  plan: FormatPlan,
  firstRound: number,
  generateId: () => string,
): FixtureDraft[] {
  const drafts: FixtureDraft[] = [];
  let sources = pairKnockoutSeeds(plan.knockoutTeamCount)
    .flat()
    .map((seed): SlotSource => ({ seed, feederId: null }));

  for (let round = firstRound; sources.length > 1; round += 1) {
    const roundTeamCount = sources.length;
    sources = pairAdjacentSources(sources).map(([sourceA, sourceB], pairIndex) => {
      if (sourceB.seed === null && sourceB.feederId === null) {
        return sourceA;
      }
      const draft: FixtureDraft = {
        id: generateId(),
        stage: 'knockout',
        round,
        roundTeamCount,
        bracketPosition: pairIndex + 1,
        seedA: sourceA.seed,
        seedB: sourceB.seed,
        feederAId: sourceA.feederId,
        feederBId: sourceB.feederId,
      };
      if (roundTeamCount === 2 && plan.hasThirdPlaceMatch) {
        drafts.push({ ...draft, id: generateId(), stage: 'third_place' });
      }
      drafts.push(draft);
      return { seed: null, feederId: draft.id };
    });
  }
  return drafts;
}

function pairAdjacentSources([first, second, ...rest]: SlotSource[]): [SlotSource, SlotSource][] {
  return first && second ? [[first, second], ...pairAdjacentSources(rest)] : [];
}
