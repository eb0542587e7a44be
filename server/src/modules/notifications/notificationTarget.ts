import type { NotificationEvent, NotificationType, PushKind } from '@cinque/core';

interface NotificationTarget {
  kind: PushKind;
  /** The match, team or tournament that the event belongs to. */
  recordId: string;
  /** The app route that a tap opens. */
  route: string;
}

/** Invitations and reminders follow one toggle, whatever their record. */
const INVITE_KIND_TOURNAMENT_TYPES: NotificationType[] = ['tournament_invited', 'fixture_kick_off_reminder'];

/** A tournament event that is not listed opens the Overview tab. */
const TOURNAMENT_ROUTE_SUFFIXES: Partial<Record<NotificationType, string>> = {
  organizer_assigned: '/console',
  registration_submitted: '/console',
  registration_approved: '?tab=teams',
  registration_refused: '?tab=teams',
  registration_withdrawn: '?tab=teams',
  fixtures_drawn: '?tab=schedule',
  fixtures_scheduled: '?tab=schedule',
  fixtures_delayed: '?tab=schedule',
  standings_published: '?tab=standings',
  mvp_voting_opened: '?tab=mvp',
  mvp_decided: '?tab=mvp',
  mvp_won: '?tab=mvp',
};

export function getNotificationTarget(event: NotificationEvent): NotificationTarget {
  if ('match' in event) {
    return { kind: 'invite', recordId: event.match.id, route: getMatchRoute(event.type, event.match.id) };
  }
  if ('team' in event) {
    return { kind: 'invite', recordId: event.team.id, route: `/teams/${event.team.id}` };
  }
  return {
    kind: INVITE_KIND_TOURNAMENT_TYPES.includes(event.type) ? 'invite' : 'tournament',
    recordId: event.tournament.id,
    route: getTournamentRoute(event),
  };
}

function getTournamentRoute(event: Extract<NotificationEvent, { tournament: object }>): string {
  if ('fixture' in event) {
    return `/fixtures/${event.fixture.id}`;
  }
  if ('ownTeamId' in event && event.ownTeamId) {
    return `/teams/${event.ownTeamId}`;
  }
  return `/tournaments/${event.tournament.id}${TOURNAMENT_ROUTE_SUFFIXES[event.type] ?? ''}`;
}

function getMatchRoute(type: NotificationType, matchId: string): string {
  // A removed player can no longer view a private match, so their own match list opens instead.
  if (type === 'match_removed') {
    return '/matches';
  }
  return type === 'match_finished' ? `/matches/${matchId}/ratings` : `/matches/${matchId}`;
}
