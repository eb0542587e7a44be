import {
  type Fixture,
  getWinnerId,
  type GroupStanding,
  isFinal,
  isTeamFixture,
  type TournamentTeam,
} from '@cinque/core';

import { i18n } from '../locales/i18n';
import { describeGroupPosition, getKnockoutText } from './fixtureTexts';
import { joinFacts } from './text';

/** Returns how far `team` has come, such as "2nd in Group A · 6 points", or null before its first result. */
export function describeTeamProgress(
  team: Pick<TournamentTeam, 'id' | 'status' | 'groupLabel'>,
  knockoutFixtures: Fixture[],
  groups: GroupStanding[],
): string | null {
  if (team.status === 'withdrawn') {
    return i18n.t('standings.withdrawn');
  }
  const lastFixture = knockoutFixtures.findLast((fixture) => isTeamFixture(fixture, team.id));
  if (lastFixture) {
    return describeKnockoutProgress(team.id, lastFixture);
  }

  const rows = groups.find(({ label }) => label === team.groupLabel)?.rows ?? [];
  const row = rows.find(({ teamId, played }) => teamId === team.id && played > 0);
  if (row === undefined) {
    return null;
  }
  return joinFacts(
    describeGroupPosition(rows.indexOf(row) + 1, groups.length > 1 ? team.groupLabel : null),
    i18n.t('standings.points', { count: row.points }),
  );
}

function describeKnockoutProgress(teamId: string, lastFixture: Fixture): string {
  const winnerId = getWinnerId(lastFixture);
  if (lastFixture.stage === 'third_place') {
    return winnerId === null
      ? i18n.t('teamProgress.semiFinalists')
      : i18n.t(winnerId === teamId ? 'fixtures.thirdPlace' : 'teamProgress.fourthPlace');
  }
  if (isFinal(lastFixture) && winnerId !== null) {
    return i18n.t(winnerId === teamId ? 'teamProgress.champions' : 'teamProgress.runnersUp');
  }
  return getKnockoutText(lastFixture.status === 'pending' ? 'reached' : 'eliminated', lastFixture);
}
