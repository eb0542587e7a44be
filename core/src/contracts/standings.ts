import type { Qualifier } from '../rules/qualifiers';
import type { StandingRow } from '../rules/standings';
import type { VersionedRecord } from './common';

export interface GroupStandingRow extends StandingRow {
  /** How the team would reach the knockout stage if the groups ended now. */
  qualification: 'direct' | 'next_placed' | null;
}

export interface GroupStanding {
  label: string;
  rows: GroupStandingRow[];
  fixtureCount: number;
  settledCount: number;
}

/** The tables of the tournament `id`. Empty before the draw and in the knockout format. */
export interface Standings extends VersionedRecord {
  groups: GroupStanding[];
  /** In seed order, from the last group result until the organizer confirms them. Otherwise empty. */
  unconfirmedQualifiers: Qualifier[];
  updatedAt: string | null;
}

export interface StandingTopics {
  standing: Standings;
}

export type StandingErrorCode = 'STANDINGS_NOT_PUBLISHED';
