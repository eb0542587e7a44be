export const teamErrors = {
  TEAM_NOT_FOUND: 'Questa squadra non esiste più',
  NOT_TEAM_CAPTAIN: 'Può farlo solo il capitano',
  TEAM_MEMBER_NOT_FOUND: 'Questo giocatore non è più in squadra',
  JOIN_REQUEST_NOT_FOUND: 'La richiesta è stata ritirata o ha già una risposta',
  SHIRT_NUMBER_TAKEN: 'Il numero {{shirtNumber}} è già di {{displayName}}',
  ROLE_NOT_IN_SPORT: 'Scegli un ruolo di questo sport',
  ROSTER_FULL: 'Una squadra può avere al massimo {{maxCount}} membri',
  CAPTAIN_MUST_TRANSFER: 'Nomina un altro capitano prima di uscire',
  TEAM_SPORT_LOCKED: 'Non puoi cambiare sport finché la squadra è iscritta a un torneo',
};
