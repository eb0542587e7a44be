export type ReminderType = 'match_kick_off_reminder' | 'match_score_reminder';

export interface ReminderTables {
  /** One row per sent reminder. `dueAt` is part of the key, so a match that moves is reminded again. */
  matchReminders: { matchId: string; type: ReminderType; dueAt: Date };
  /** One row per reminder sent to a squad, with the kick-off that it announced. */
  fixtureReminders: { registrationId: string; startsAt: Date };
}
