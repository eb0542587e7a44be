import { MIN_TOURNAMENT_TEAMS, type TournamentDetail } from '../contracts/tournaments';

export const ORGANIZER_STEPS = ['create', 'enter_teams', 'approve_teams', 'draw', 'play'] as const;
export type OrganizerStep = Exclude<(typeof ORGANIZER_STEPS)[number], 'create'>;

/** The status, with `registration` split by whether a captain can still register. */
export type TournamentPhase =
  Exclude<TournamentDetail['status'], 'registration'> | 'open' | 'full' | 'deadline_passed';

interface TournamentState extends Pick<TournamentDetail, 'status' | 'maxTeams' | 'registrationDeadline'> {
  approvedTeamCount: number;
}

export function countApprovedTeams({ teams }: Pick<TournamentDetail, 'teams'>): number {
  return teams.filter((team) => team.status === 'approved').length;
}

/** Returns the number of teams in the draw, or `maxTeams` before it. */
export function countPlannedTeams({ teams, maxTeams }: Pick<TournamentDetail, 'teams' | 'maxTeams'>): number {
  return teams.filter((team) => team.seed !== null).length || maxTeams;
}

export function getTournamentPhase(tournament: TournamentState, now: Date): TournamentPhase {
  if (tournament.status !== 'registration') {
    return tournament.status;
  }
  if (tournament.approvedTeamCount >= tournament.maxTeams) {
    return 'full';
  }
  return now < new Date(tournament.registrationDeadline) ? 'open' : 'deadline_passed';
}

/** Returns the organizer's next step, or null for a finished or cancelled tournament. */
export function getOrganizerStep(
  tournament: TournamentState & Pick<TournamentDetail, 'pendingRegistrationCount'>,
  now: Date,
): OrganizerStep | null {
  const hasEnoughTeams = tournament.approvedTeamCount >= MIN_TOURNAMENT_TEAMS;
  switch (getTournamentPhase(tournament, now)) {
    case 'draft':
      // Teams added by name need neither registration nor approval.
      return hasEnoughTeams ? 'draw' : 'enter_teams';
    case 'open':
      return 'approve_teams';
    case 'deadline_passed':
      return hasEnoughTeams && tournament.pendingRegistrationCount === 0 ? 'draw' : 'approve_teams';
    case 'full':
      return 'draw';
    case 'running':
      return 'play';
    case 'finished':
    case 'cancelled':
      return null;
  }
}
