import type { RegistrationStatus, TournamentSettings, TournamentStatus } from '@cinque/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface TournamentTables {
  tournaments: Omit<TournamentSettings, 'registrationDeadline'> & {
    id: string;
    registrationDeadline: Date;
    rulebookKey: string | null;
    rulebookFileName: string | null;
    rulebookPageCount: number | null;
    inviteCode: string;
    status: Generated<TournamentStatus>;
    /** Has an effect only while `status` is `running`. */
    acceptsReplacements: Generated<boolean>;
    areStandingsPublished: Generated<boolean>;
    finishedAt: Date | null;
    /** A registration id. */
    championId: string | null;
    mvpUserId: string | null;
    version: Generated<number>;
    createdAt: Date;
  };
  tournamentOrganizers: {
    tournamentId: string;
    userId: string;
    appointmentSequence: GeneratedAlways<number>;
  };
  /** One row per entered team. A withdrawal before the draw deletes the row. */
  registrations: {
    id: Generated<string>;
    tournamentId: string;
    /** Null for a team added by name. */
    teamId: string | null;
    name: string;
    primaryColor: string;
    secondaryColor: string;
    status: RegistrationStatus;
    refusalReason: string | null;
    seed: number | null;
    groupLabel: string | null;
    entrySequence: GeneratedAlways<number>;
    submittedAt: Date;
  };
  /** A refused registration has no rows. */
  squadMembers: {
    tournamentId: string;
    userId: string;
    registrationId: string;
    /** The player's consent for this tournament. It ends with the row. */
    hasSharedDocuments: Generated<boolean>;
    remindedAt: Date | null;
  };
}
