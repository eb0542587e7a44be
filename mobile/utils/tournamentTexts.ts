import type { Registration, Rulebook, TournamentDetail, TournamentPhase } from '@cinque/core';

import { i18n } from '../locales/i18n';
import { formatDateRange, formatRelativeTime } from './dates';
import { joinFacts } from './text';

/** Returns the line that starts a shared invite. */
export function getTournamentSummary({ name, startDate, endDate, venue }: TournamentDetail): string {
  return joinFacts(name, formatDateRange(startDate, endDate), venue.name);
}

/** Returns a line such as "Registration closes in 2 days". */
export function describeTournamentPhase(
  tournament: Pick<TournamentDetail, 'registrationDeadline'>,
  phase: TournamentPhase,
  now: Date,
): string {
  return i18n.t(`tournamentPhases.${phase}.description`, {
    deadline: formatRelativeTime(tournament.registrationDeadline, now),
  });
}

/** Returns a line such as "6 players · 5 of 6 documents". */
export function describeSquad({ squad }: Registration): string {
  const playerCount = i18n.t('teams.playerCount', { count: squad.length });
  const statuses = squad.flatMap((member) => member.documentStatus ?? []);
  if (statuses.length === 0) {
    return playerCount;
  }

  const counts = {
    totalCount: statuses.length,
    onFileCount: statuses.filter((status) => status !== 'missing').length,
    sharedCount: statuses.filter((status) => status === 'shared').length,
  };
  if (counts.onFileCount < counts.totalCount) {
    return joinFacts(playerCount, i18n.t('registrations.documentsOnFile', counts));
  }
  const areAllShared = counts.sharedCount === counts.totalCount;
  return joinFacts(
    playerCount,
    i18n.t(areAllShared ? 'registrations.allDocumentsShared' : 'registrations.documentsShared', counts),
  );
}

/** Returns a line such as "regolamento.pdf · 4 pages". */
export function describeRulebook({ fileName, pageCount }: Rulebook): string {
  return joinFacts(fileName, pageCount !== null && i18n.t('rulebook.pageCount', { count: pageCount }));
}

/** Joins names as in "You, Sara Conti and Luca Bassi". */
export function joinNames(names: string[]): string {
  return names.length < 2
    ? names.join('')
    : i18n.t('tournaments.nameList', { firstNames: names.slice(0, -1).join(', '), lastName: names.at(-1) });
}

/** Returns why a squad of `playerCount` cannot enter, or undefined if it can. */
export function describeShortSquad({ teamSize }: TournamentDetail, playerCount: number): string | undefined {
  return playerCount < teamSize ? i18n.t('errors.SQUAD_TOO_SMALL', { teamSize, playerCount }) : undefined;
}
