import { countUserReferences } from '@cinque/dev/testing/databaseScans';
import { createUserWithHistory } from '@cinque/dev/testing/factories/userHistory';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

/**
 * Each column that references `users`, its section of the export, and what deletion does to its rows.
 * A new column needs an entry here, a row from `createUserWithHistory`, an export query and a deletion rule.
 */
const USER_COLUMNS: [column: string, section: string | null, outcome: 'deleted' | 'anonymized'][] = [
  ['calendar_feeds.user_id', 'calendarFeeds', 'deleted'],
  // Exporting it could identify a reporter. Only the report of a message outlasts its author.
  ['content_reports.author_id', null, 'deleted'],
  ['content_reports.reporter_id', 'reportsFiled', 'anonymized'],
  ['document_views.owner_id', 'documentViewsByOrganizers', 'deleted'],
  ['document_views.viewer_id', 'documentViewsAsOrganizer', 'anonymized'],
  ['fixture_players.user_id', 'fixtures', 'anonymized'],
  ['fixture_scorers.user_id', 'goals', 'anonymized'],
  // Its rows hold only random request ids.
  ['idempotency_keys.user_id', null, 'deleted'],
  ['identity_documents.user_id', 'documents', 'deleted'],
  ['invitations.inviter_id', 'invitationsSent', 'anonymized'],
  ['invitations.user_id', 'invitationsReceived', 'deleted'],
  ['invite_redemptions.user_id', 'enteredInviteCodes', 'deleted'],
  ['match_participants.user_id', 'matches', 'anonymized'],
  ['match_waitlist_entries.user_id', 'waitingLists', 'deleted'],
  ['matches.host_id', 'hostedMatches', 'anonymized'],
  ['media_files.uploader_id', 'files', 'deleted'],
  ['messages.sender_id', 'messages', 'anonymized'],
  ['mvp_ballots.user_id', 'mvpBallots', 'anonymized'],
  ['notifications.actor_id', 'notificationsCaused', 'anonymized'],
  ['notifications.user_id', 'notifications', 'deleted'],
  ['push_preferences.user_id', 'pushPreferences', 'deleted'],
  ['ratings.ratee_id', 'ratingsReceived', 'deleted'],
  ['ratings.rater_id', 'ratingsGiven', 'anonymized'],
  ['sessions.user_id', 'sessions', 'deleted'],
  ['social_identities.user_id', 'socialIdentities', 'deleted'],
  ['squad_members.user_id', 'squads', 'anonymized'],
  ['team_members.user_id', 'teams', 'deleted'],
  ['teams.captain_id', 'teams', 'deleted'],
  ['thread_settings.user_id', 'chatSettings', 'deleted'],
  ['tournament_organizers.user_id', 'organizedTournaments', 'deleted'],
  ['tournaments.mvp_user_id', 'mvpAwards', 'anonymized'],
  // A block is silent. It stays, so that the deleted user's messages stay hidden from the blocker.
  ['user_blocks.blocked_id', null, 'anonymized'],
  ['user_blocks.blocker_id', 'blockedUsers', 'deleted'],
  ['venues.creator_id', 'venues', 'deleted'],
];

const server = await setUpTestServer();
const { user } = await createUserWithHistory(server);
const rowCountsBefore = await countUserReferences(server.database, user.id);
const { data: accountExport } = await user.api.get('/me/export');
await user.api.delete('/me');
const rowCountsAfter = await countUserReferences(server.database, user.id);

describe('the columns that reference users', () => {
  it('are all in USER_COLUMNS', () => {
    expect(Object.keys(rowCountsBefore).sort()).toEqual(USER_COLUMNS.map(([column]) => column).sort());
  });

  it('all have a row from createUserWithHistory', () => {
    expect(Object.keys(rowCountsBefore).filter((column) => rowCountsBefore[column] === 0)).toEqual([]);
  });

  it.each(USER_COLUMNS.filter(([, section]) => section !== null))('export %s as %s', (_column, section) => {
    expect(Object.keys(accountExport[section])).not.toEqual([]);
  });

  it('reference a deleted account only where they are anonymized', () => {
    const remainingColumns = Object.keys(rowCountsAfter).filter((column) => rowCountsAfter[column] > 0);
    const expectedColumns = USER_COLUMNS.filter(([, , outcome]) => outcome === 'anonymized').map(
      ([column]) => column,
    );

    expect(remainingColumns.sort()).toEqual(expectedColumns.sort());
  });
});
