import { getRatingCutoff } from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';

type QueriesBySection = Record<string, RawBuilder<unknown>>;

/**
 * Returns the query of each list in the export. Each names its columns, which keeps out credentials and
 * the identity of whoever rated, voted for, blocked or reported the user.
 */
export function buildExportQueries(userId: string, now: Date): QueriesBySection {
  return {
    ...buildTeamAndTournamentQueries(userId),
    ...buildRatingQueries(userId, now),
    ...buildMatchQueries(userId),
    ...buildCommunicationQueries(userId),
    ...buildSafetyQueries(userId),
    ...buildAccountQueries(userId),
  };
}

function buildTeamAndTournamentQueries(userId: string): QueriesBySection {
  return {
    teams: sql`
      SELECT id, name, sport, status, status_changed_at, role, shirt_number,
        captain_id = user_id AS is_captain, deleted_at
      FROM team_members JOIN teams ON teams.id = team_id
      WHERE user_id = ${userId} ORDER BY status_changed_at
    `,
    organizedTournaments: sql`
      SELECT id, name, sport, format, is_official, visibility, status, start_date, end_date
      FROM tournament_organizers JOIN tournaments ON tournaments.id = tournament_id
      WHERE user_id = ${userId} ORDER BY start_date
    `,
    squads: sql`
      SELECT tournaments.id AS tournament_id, tournaments.name AS tournament_name, registrations.name AS team_name,
        registrations.status, has_shared_documents, reminded_at AS documents_reminded_at
      FROM squad_members
      JOIN registrations ON registrations.id = registration_id
      JOIN tournaments ON tournaments.id = squad_members.tournament_id
      WHERE user_id = ${userId} ORDER BY start_date
    `,
    fixtures: sql`
      SELECT match_id AS id, title AS tournament_name, team_a_name, team_b_name, side, score_a, score_b, finished_at
      FROM appearances WHERE user_id = ${userId} AND match_type = 'fixture' ORDER BY finished_at
    `,
    goals: sql`
      SELECT tournament_id, fixture_id, name AS team_name, goal_count
      FROM fixture_scorers JOIN registrations ON registrations.id = registration_id
      WHERE user_id = ${userId} ORDER BY submitted_at
    `,
    mvpBallots: sql`
      SELECT tournament_id, display_name AS voted_for
      FROM mvp_ballots LEFT JOIN users ON users.id = candidate_id
      WHERE user_id = ${userId}
    `,
    mvpAwards: sql`
      SELECT id AS tournament_id, name AS tournament_name
      FROM tournaments WHERE mvp_user_id = ${userId} ORDER BY finished_at
    `,
  };
}

function buildRatingQueries(userId: string, now: Date): QueriesBySection {
  return {
    ratingsGiven: sql`
      SELECT match_id, display_name AS player_name, stars, comment, ratings.created_at
      FROM ratings JOIN users ON users.id = ratee_id
      WHERE rater_id = ${userId} ORDER BY ratings.created_at
    `,
    // The match or the time could identify a rater, and ids are random. A comment is null until its window closes.
    ratingsReceived: sql`
      SELECT stars, CASE WHEN match_finished_at <= ${getRatingCutoff(now)} THEN comment END AS comment
      FROM ratings WHERE ratee_id = ${userId} ORDER BY id
    `,
  };
}

function buildMatchQueries(userId: string): QueriesBySection {
  const matchColumns = sql`
    matches.id, title, sport, starts_at, duration_minutes, status, score_a, score_b,
    (SELECT name FROM venues WHERE venues.id = venue_id) AS venue_name
  `;
  return {
    matches: sql`
      SELECT ${matchColumns}, side, is_no_show, paid_cents, joined_at
      FROM match_participants JOIN matches ON matches.id = match_id
      WHERE user_id = ${userId} ORDER BY starts_at
    `,
    hostedMatches: sql`
      SELECT ${matchColumns}, capacity, level, visibility, cost_cents, repeats_weekly, usual_settings,
        next_match_id, created_at,
        ARRAY(
          SELECT guest_name FROM match_participants WHERE match_id = matches.id AND guest_name IS NOT NULL
        ) AS guest_names
      FROM matches WHERE host_id = ${userId} ORDER BY starts_at
    `,
    waitingLists: sql`
      SELECT ${matchColumns}
      FROM match_waitlist_entries JOIN matches ON matches.id = match_id
      WHERE user_id = ${userId} ORDER BY starts_at
    `,
    venues: sql`
      SELECT name, address, city_name, latitude, longitude, is_approximate, created_at
      FROM venues WHERE creator_id = ${userId} ORDER BY created_at
    `,
  };
}

function buildCommunicationQueries(userId: string): QueriesBySection {
  return {
    invitationsReceived: sql`
      SELECT target_type, target_id, display_name AS inviter_name, is_declined, is_reminded, invitations.created_at
      FROM invitations JOIN users ON users.id = inviter_id
      WHERE user_id = ${userId} ORDER BY invitations.created_at
    `,
    invitationsSent: sql`
      SELECT target_type, target_id, display_name AS invitee_name, invitations.created_at
      FROM invitations JOIN users ON users.id = user_id
      WHERE inviter_id = ${userId} ORDER BY invitations.created_at
    `,
    enteredInviteCodes: sql`
      SELECT target_id, code, redeemed_at FROM invite_redemptions WHERE user_id = ${userId} ORDER BY redeemed_at
    `,
    messages: sql`
      SELECT thread_id, text, image_key, event, is_deleted, created_at
      FROM messages WHERE sender_id = ${userId} ORDER BY created_at
    `,
    chatSettings: sql`
      SELECT thread_id, is_muted, last_read_sequence FROM thread_settings WHERE user_id = ${userId}
    `,
    notifications: sql`
      SELECT event, is_read, created_at FROM notifications WHERE user_id = ${userId} ORDER BY created_at
    `,
    notificationsCaused: sql`
      SELECT DISTINCT event, created_at FROM notifications WHERE actor_id = ${userId} ORDER BY created_at
    `,
  };
}

function buildSafetyQueries(userId: string): QueriesBySection {
  return {
    documentViewsByOrganizers: sql`
      SELECT tournament_id, display_name AS organizer_name, part, viewed_at
      FROM document_views JOIN users ON users.id = viewer_id
      WHERE owner_id = ${userId} ORDER BY viewed_at
    `,
    documentViewsAsOrganizer: sql`
      SELECT tournament_id, part, viewed_at FROM document_views WHERE viewer_id = ${userId} ORDER BY viewed_at
    `,
    blockedUsers: sql`
      SELECT display_name, user_blocks.created_at
      FROM user_blocks JOIN users ON users.id = blocked_id
      WHERE blocker_id = ${userId} ORDER BY user_blocks.created_at
    `,
    reportsFiled: sql`
      SELECT target_type, reason, note, created_at, resolved_at
      FROM content_reports WHERE reporter_id = ${userId} ORDER BY created_at
    `,
  };
}

function buildAccountQueries(userId: string): QueriesBySection {
  return {
    sessions: sql`
      SELECT created_at, gateway AS push_gateway
      FROM sessions LEFT JOIN push_devices ON session_id = sessions.id
      WHERE user_id = ${userId} ORDER BY created_at
    `,
    socialIdentities: sql`
      SELECT provider, subject, created_at FROM social_identities WHERE user_id = ${userId} ORDER BY created_at
    `,
    calendarFeeds: sql`SELECT created_at FROM calendar_feeds WHERE user_id = ${userId}`,
  };
}
