import type { TournamentDetail, TournamentStatus, TournamentTeam } from '../contracts/tournaments';

export const PRE_DRAW_STATUSES: readonly TournamentStatus[] = ['draft', 'registration'];

/** The statuses of a tournament that is neither finished nor cancelled. */
export const ACTIVE_TOURNAMENT_STATUSES: readonly TournamentStatus[] = [...PRE_DRAW_STATUSES, 'running'];

export function isOrganizer(tournament: Pick<TournamentDetail, 'organizers'>, userId: string): boolean {
  return tournament.organizers.some((organizer) => organizer.id === userId);
}

/** Returns the team whose squad includes `userId`, or else one that `userId` captains. */
export function findUserTeam(
  { teams }: Pick<TournamentDetail, 'teams'>,
  userId: string,
): TournamentTeam | undefined {
  return (
    teams.find((team) => team.playerIds.includes(userId)) ?? teams.find((team) => team.captainId === userId)
  );
}

/** True for the organizers, and for the players and captains of approved teams. */
export function isTournamentMember(tournament: TournamentDetail, userId: string): boolean {
  return isOrganizer(tournament, userId) || findUserTeam(tournament, userId)?.status === 'approved';
}
