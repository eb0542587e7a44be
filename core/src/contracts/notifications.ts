import * as z from 'zod';

import { pageQuerySchema } from './common';
import { languageSchema, type UserSummary } from './users';

const namedRecordSchema = z.object({ id: z.string(), name: z.string() });

const venueSnapshotSchema = z.object({ name: z.string(), timeZone: z.string() });

const matchSnapshotSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  venue: venueSnapshotSchema,
});

/** A team name is null until the fixture that feeds its slot has a result. */
const fixtureSnapshotSchema = z.object({
  id: z.string(),
  teamAName: z.string().nullable(),
  teamBName: z.string().nullable(),
});
export type FixtureSnapshot = z.infer<typeof fixtureSnapshotSchema>;

const tournamentEventSchema = z.object({ tournament: namedRecordSchema });
const endedRegistrationSchema = tournamentEventSchema.extend({
  teamName: z.string(),
  /** Set for the players of a deleted squad, who may no longer view the tournament. */
  ownTeamId: z.string().nullish(),
});

/** What happened, with the values that its text needs. Parsing strips every other field of the records. */
export const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'match_invited',
      'match_changed',
      'match_cancelled',
      'match_removed',
      'match_player_left',
      'match_host_assigned',
      'match_promoted',
      'match_answer_reminder',
      'match_kick_off_reminder',
      'match_score_reminder',
      'match_finished',
      'match_series_ended',
    ]),
    match: matchSnapshotSchema,
  }),
  z.object({
    type: z.enum([
      'team_invited',
      'team_join_requested',
      'team_join_accepted',
      'team_join_refused',
      'team_removed',
      'team_captain_assigned',
    ]),
    team: namedRecordSchema,
  }),
  tournamentEventSchema.extend({
    type: z.enum([
      'tournament_invited',
      'tournament_changed',
      'tournament_cancelled',
      'organizer_assigned',
      'documents_requested',
      'fixtures_drawn',
      'fixtures_scheduled',
      'standings_published',
      'mvp_voting_opened',
      'mvp_decided',
      'mvp_won',
    ]),
  }),
  tournamentEventSchema.extend({
    type: z.enum(['registration_submitted', 'registration_approved']),
    teamName: z.string(),
  }),
  endedRegistrationSchema.extend({ type: z.literal('registration_withdrawn') }),
  endedRegistrationSchema.extend({ type: z.literal('registration_refused'), reason: z.string() }),
  tournamentEventSchema.extend({ type: z.literal('fixtures_delayed'), delayMinutes: z.number() }),
  tournamentEventSchema.extend({
    type: z.literal('fixture_moved'),
    fixture: fixtureSnapshotSchema,
    startsAt: z.string(),
    timeZone: z.string(),
  }),
  tournamentEventSchema.extend({
    type: z.literal('fixture_kick_off_reminder'),
    fixture: fixtureSnapshotSchema,
    startsAt: z.string(),
    venue: venueSnapshotSchema,
  }),
  tournamentEventSchema.extend({
    type: z.enum(['fixture_paired', 'fixture_postponed']),
    fixture: fixtureSnapshotSchema,
  }),
  tournamentEventSchema.extend({
    type: z.literal('result_entered'),
    fixture: fixtureSnapshotSchema,
    scoreA: z.number(),
    scoreB: z.number(),
  }),
]);
export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type NotificationType = NotificationEvent['type'];

/** The server writes the text, for pushes and the list alike. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationItem extends NotificationText {
  /** Increases with each notification. */
  id: number;
  type: NotificationType;
  /** The app route that a tap opens. */
  route: string;
  actor: UserSummary | null;
  isRead: boolean;
  createdAt: string;
}

export const notificationQuerySchema = pageQuerySchema.extend({ language: languageSchema.default('en') });
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

/** `lastId` is the newest notification on screen, so one that arrives during the request stays unread. */
export const readNotificationsSchema = z.object({ lastId: z.int().positive() });

export interface UnreadNotifications {
  unreadCount: number;
}

export interface NotificationServerEvents {
  /** A notification was added or read. It has no payload, since text and counts differ per recipient. */
  'notifications.changed': () => void;
}
