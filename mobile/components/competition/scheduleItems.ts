import type { Fixture } from '@cinque/core';

import { toLocalDateTime } from '../../utils/dates';

/** A heading shows the round of its `fixture`. */
export type ScheduleItem = { key: string; fixture: Fixture; headingDate: string | undefined } & (
  { type: 'heading'; hasStarted: boolean } | { type: 'fixture'; isFirst: boolean; isLast: boolean }
);

/** Flattens `fixtures`, given in `sequence` order, into a heading per round and its fixtures by kick-off. */
export function listScheduleItems(fixtures: Fixture[], timeZone: string): ScheduleItem[] {
  const rounds = new Map<string, [Fixture, ...Fixture[]]>();
  for (const fixture of fixtures) {
    const roundKey = `${fixture.stage}:${fixture.round}`;
    rounds.set(roundKey, [fixture, ...(rounds.get(roundKey) ?? [])]);
  }

  return [...rounds].flatMap(([roundKey, roundFixtures]): ScheduleItem[] => {
    const [firstFixture] = roundFixtures.sort(compareKickOffs);
    const headingDate = firstFixture.startsAt
      ? toLocalDateTime(firstFixture.startsAt, timeZone).date
      : undefined;
    const hasStarted = roundFixtures.some(({ status }) => status === 'played');
    return [
      { type: 'heading', key: roundKey, fixture: firstFixture, headingDate, hasStarted },
      ...roundFixtures.map((fixture, index): ScheduleItem => {
        const isLast = index === roundFixtures.length - 1;
        return { type: 'fixture', key: fixture.id, fixture, headingDate, isFirst: index === 0, isLast };
      }),
    ];
  });
}

/** Returns the heading index of the latest round with a played fixture, or 0. A forfeit can be entered weeks ahead. */
export function findCurrentRoundIndex(items: ScheduleItem[]): number {
  return Math.max(
    items.findLastIndex((item) => item.type === 'heading' && item.hasStarted),
    0,
  );
}

/** Orders by kick-off, then `sequence`. Fixtures without a kick-off come last. */
export function compareKickOffs(first: Fixture, second: Fixture): number {
  return getKickOffMs(first) - getKickOffMs(second) || first.sequence - second.sequence;
}

function getKickOffMs({ startsAt }: Fixture): number {
  return startsAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(startsAt);
}
