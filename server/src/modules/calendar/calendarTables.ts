export interface CalendarTables {
  /** The token is a keyed digest of `nonce`: its owner can read it again, but the table alone does not reveal it. */
  calendarFeeds: { userId: string; nonce: string; tokenHash: Buffer; createdAt: Date };
}
