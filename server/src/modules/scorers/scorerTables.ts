export interface ScorerTables {
  /** Rows exist only for played fixtures, and those of one team never sum to more than its score. */
  fixtureScorers: { fixtureId: string; userId: string; registrationId: string; goalCount: number };
}
