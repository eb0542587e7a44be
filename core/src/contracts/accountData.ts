import type { MatchFacts } from './matches';
import type { TeamSummary } from './teams';
import type { Account } from './users';

/** Everything stored about a user. The app saves the sections without interpreting them. */
export interface AccountExport {
  exportedAt: string;
  profile: Account & { createdAt: string };
  [sectionName: string]: unknown;
}

interface Succession {
  /** Who takes over. Without one, a match is cancelled and a team is deleted. */
  successor: { id: string; displayName: string } | null;
}

export type MatchSuccession = Succession & Pick<MatchFacts, 'id' | 'title' | 'sport' | 'startsAt' | 'venue'>;
export type TeamSuccession = Succession &
  Pick<TeamSummary, 'id' | 'name' | 'primaryColor' | 'secondaryColor' | 'crestKey'>;

/** What deleting the account would do now. */
export interface DeletionPreview {
  /** The active tournaments that have no other organizer. Deletion is refused while there is one. */
  blockingTournaments: { id: string; name: string }[];
  hostedMatches: MatchSuccession[];
  captainedTeams: TeamSuccession[];
  upcomingSpotCount: number;
  fileCount: number;
  messageCount: number;
  givenRatingCount: number;
  hasDocuments: boolean;
}

export type AccountDataErrorCode = 'SOLE_ORGANIZER';
