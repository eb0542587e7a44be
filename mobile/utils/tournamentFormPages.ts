import type { TournamentFormValues } from './tournamentForm';

export const TOURNAMENT_FORM_PAGES = ['details', 'format', 'registration'] as const;
export type TournamentFormPage = (typeof TOURNAMENT_FORM_PAGES)[number];

export const PAGE_BY_FIELD: Record<keyof TournamentFormValues, TournamentFormPage> = {
  name: 'details',
  sport: 'details',
  venue: 'details',
  startDate: 'details',
  endDate: 'details',
  format: 'format',
  maxTeams: 'format',
  hasSeveralGroups: 'format',
  groupSize: 'format',
  advancePerGroup: 'format',
  bestNextPlacedCount: 'format',
  hasReturnLeg: 'format',
  hasThirdPlaceMatch: 'format',
  registrationDeadline: 'registration',
  visibility: 'registration',
  isOfficial: 'registration',
  teamSize: 'registration',
  level: 'registration',
};
