import {
  type FixtureSnapshot,
  MVP_VOTING_HOURS,
  type NotificationEvent,
  RATING_WINDOW_DAYS,
} from '@cinque/core';

import { formatKickOff, formatKickOffAndVenue } from './kickOffText';

const UNKNOWN_TEAM_NAME = 'To be decided';

export function buildEnglishBody(event: NotificationEvent, actorName: string): string {
  switch (event.type) {
    case 'match_invited':
      return `${actorName} invited you. In or out?\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_changed':
      return `The match has moved.\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_cancelled':
      return `The match is cancelled.\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_removed':
      return `${actorName} took you off the player list.`;
    case 'match_player_left':
      return `${actorName} can no longer play.\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_host_assigned':
      return `You are now the host.\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_promoted':
      return `A spot opened up and you’re in!\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_answer_reminder':
      return `${actorName} is waiting for your answer. In or out?\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_kick_off_reminder':
      return `You’re playing soon.\n${formatKickOffAndVenue(event.match, 'en')}`;
    case 'match_score_reminder':
      return 'How did it end? Enter the score so everyone can rate their teammates.';
    case 'match_finished':
      return `The score is in. You have ${RATING_WINDOW_DAYS} days to rate your teammates.`;
    case 'match_series_ended':
      return 'Nobody has joined for weeks, so this match no longer repeats. Create a new one when you’re back.';
    case 'team_invited':
      return `${actorName} invited you to join the team.`;
    case 'team_join_requested':
      return `${actorName} asked to join the team.`;
    case 'team_join_accepted':
      return `You’re on the team! ${actorName} accepted your request.`;
    case 'team_join_refused':
      return 'Your request to join was not accepted.';
    case 'team_removed':
      return `${actorName} took you off the roster.`;
    case 'team_captain_assigned':
      return 'You are now the captain.';
    case 'tournament_invited':
      return `${actorName} invited you to the tournament.`;
    case 'tournament_changed':
      return 'The tournament details have changed. Check the dates and the venue.';
    case 'tournament_cancelled':
      return 'The tournament is cancelled.';
    case 'organizer_assigned':
      return `${actorName} made you an organizer.`;
    case 'documents_requested':
      return 'This official tournament needs your identity document. Add it or share it.';
    case 'registration_submitted':
      return `${event.teamName} registered and is waiting for your approval.`;
    case 'registration_approved':
      return `${event.teamName} is in! The registration was approved.`;
    case 'registration_refused':
      return `The registration of ${event.teamName} was refused: ${event.reason}`;
    case 'registration_withdrawn':
      return `${event.teamName} has withdrawn from the tournament.`;
    case 'fixtures_drawn':
      return 'The draw is out. See who you play.';
    case 'fixtures_scheduled':
      return 'The schedule is out. See when you play.';
    case 'fixtures_delayed':
      return `The remaining matches start ${event.delayMinutes} min later.`;
    case 'fixture_moved':
      return `${formatPairing(event.fixture)} has a new time or pitch.\n${formatKickOff(event.startsAt, event.timeZone, 'en')}`;
    case 'fixture_kick_off_reminder':
      return `You’re playing soon: ${formatPairing(event.fixture)}\n${formatKickOffAndVenue(event, 'en')}`;
    case 'fixture_postponed':
      return `${formatPairing(event.fixture)} is postponed. A new date will follow.`;
    case 'fixture_paired':
      return `Next match: ${formatPairing(event.fixture)}`;
    case 'result_entered':
      return `Result: ${event.fixture.teamAName} ${event.scoreA}–${event.scoreB} ${event.fixture.teamBName}`;
    case 'standings_published':
      return 'The standings are live.';
    case 'mvp_voting_opened':
      return `The tournament is over. You have ${MVP_VOTING_HOURS} hours to vote for the MVP.`;
    case 'mvp_decided':
      return 'The votes are counted. See who the MVP is.';
    case 'mvp_won':
      return 'You’re the MVP! The players voted for you.';
  }
}

function formatPairing({ teamAName, teamBName }: FixtureSnapshot): string {
  return `${teamAName ?? UNKNOWN_TEAM_NAME} v ${teamBName ?? UNKNOWN_TEAM_NAME}`;
}
