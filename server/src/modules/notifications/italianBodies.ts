import {
  type FixtureSnapshot,
  MVP_VOTING_HOURS,
  type NotificationEvent,
  RATING_WINDOW_DAYS,
} from '@cinque/core';

import { formatKickOff, formatKickOffAndVenue } from './kickOffText';

const UNKNOWN_TEAM_NAME = 'Da definire';

export function buildItalianBody(event: NotificationEvent, actorName: string): string {
  switch (event.type) {
    case 'match_invited':
      return `${actorName} ti invita a giocare. Ci sei?\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_changed':
      return `La partita è stata spostata.\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_cancelled':
      return `La partita è annullata.\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_removed':
      return `${actorName} ha tolto il tuo nome dalla lista dei giocatori.`;
    case 'match_player_left':
      return `${actorName} non può più giocare.\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_host_assigned':
      return `Ora organizzi tu la partita.\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_promoted':
      return `Si è liberato un posto: giochi tu!\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_answer_reminder':
      return `${actorName} aspetta la tua risposta. Ci sei?\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_kick_off_reminder':
      return `Tra poco si gioca.\n${formatKickOffAndVenue(event.match, 'it')}`;
    case 'match_score_reminder':
      return 'Com’è finita? Inserisci il risultato, così tutti possono valutare i compagni.';
    case 'match_finished':
      return `C’è il risultato. Hai ${RATING_WINDOW_DAYS} giorni per valutare i compagni.`;
    case 'match_series_ended':
      return 'Non si iscrive nessuno da settimane, quindi la partita non si ripete più. Creane una nuova quando ripartite.';
    case 'team_invited':
      return `${actorName} ti invita a entrare in squadra.`;
    case 'team_join_requested':
      return `${actorName} chiede di entrare in squadra.`;
    case 'team_join_accepted':
      return `Sei in squadra! ${actorName} ha accettato la tua richiesta.`;
    case 'team_join_refused':
      return 'La tua richiesta di entrare in squadra non è stata accettata.';
    case 'team_removed':
      return `${actorName} ha tolto il tuo nome dalla rosa.`;
    case 'team_captain_assigned':
      return 'Ora la fascia di capitano è tua.';
    case 'tournament_invited':
      return `${actorName} ti invita al torneo.`;
    case 'tournament_changed':
      return 'I dettagli del torneo sono cambiati. Controlla le date e il campo.';
    case 'tournament_cancelled':
      return 'Il torneo è annullato.';
    case 'organizer_assigned':
      return `Ora organizzi il torneo con ${actorName}.`;
    case 'documents_requested':
      return 'Per questo torneo ufficiale serve il tuo documento. Aggiungilo o condividilo.';
    case 'registration_submitted':
      return `L’iscrizione di ${event.teamName} aspetta la tua approvazione.`;
    case 'registration_approved':
      return `${event.teamName} è nel torneo! L’iscrizione è stata approvata.`;
    case 'registration_refused':
      return `L’iscrizione di ${event.teamName} è stata rifiutata: ${event.reason}`;
    case 'registration_withdrawn':
      return `La squadra ${event.teamName} si è ritirata dal torneo.`;
    case 'fixtures_drawn':
      return 'Il sorteggio è fatto. Scopri contro chi giochi.';
    case 'fixtures_scheduled':
      return 'È uscito il calendario. Scopri quando giochi.';
    case 'fixtures_delayed':
      return `Le partite rimanenti iniziano ${event.delayMinutes} min più tardi.`;
    case 'fixture_moved':
      return `${formatPairing(event.fixture)} cambia orario o campo.\n${formatKickOff(event.startsAt, event.timeZone, 'it')}`;
    case 'fixture_kick_off_reminder':
      return `Tra poco si gioca: ${formatPairing(event.fixture)}\n${formatKickOffAndVenue(event, 'it')}`;
    case 'fixture_postponed':
      return `${formatPairing(event.fixture)} è rinviata a data da destinarsi.`;
    case 'fixture_paired':
      return `Prossima partita: ${formatPairing(event.fixture)}`;
    case 'result_entered':
      return `Risultato: ${event.fixture.teamAName} ${event.scoreA}–${event.scoreB} ${event.fixture.teamBName}`;
    case 'standings_published':
      return 'La classifica è online.';
    case 'mvp_voting_opened':
      return `Il torneo è finito. Hai ${MVP_VOTING_HOURS} ore per votare l’MVP.`;
    case 'mvp_decided':
      return 'I voti sono stati contati. Scopri chi è l’MVP.';
    case 'mvp_won':
      return 'Sei l’MVP! I giocatori hanno votato per te.';
  }
}

function formatPairing({ teamAName, teamBName }: FixtureSnapshot): string {
  return `${teamAName ?? UNKNOWN_TEAM_NAME} – ${teamBName ?? UNKNOWN_TEAM_NAME}`;
}
