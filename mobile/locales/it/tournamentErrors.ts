export const tournamentErrors = {
  TOURNAMENT_NOT_FOUND: 'Questo torneo è privato o non esiste più. Chiedi il codice a un organizzatore.',
  NOT_ORGANIZER: 'Può farlo solo un organizzatore di questo torneo.',
  TOURNAMENT_NOT_OPEN: 'Questo torneo non è ancora aperto.',
  TOURNAMENT_NOT_STARTED: 'Il sorteggio non è ancora stato fatto.',
  TOURNAMENT_STARTED: 'Il sorteggio è già stato fatto.',
  START_DATE_IN_PAST: 'Scegli oggi o un giorno successivo.',
  END_BEFORE_START: "L'ultimo giorno non può precedere il primo.",
  DEADLINE_IN_PAST: 'La scadenza delle iscrizioni è passata. Scegline una successiva.',
  DEADLINE_AFTER_START: 'Le iscrizioni devono chiudere entro il primo giorno.',
  MAX_TEAMS_BELOW_APPROVED: 'Ci sono già {{approvedCount}} squadre. Prima rimuovine qualcuna.',
  SETTING_LOCKED_BY_TEAMS: 'Non si può cambiare finché ci sono le squadre già iscritte.',
  SETTING_LOCKED_BY_DRAW: 'Non si può cambiare dopo il sorteggio.',
  LAST_ORGANIZER: "Sei l'unico organizzatore. Prima nominane un altro.",
  TOO_MANY_ORGANIZERS: 'Un torneo può avere fino a {{maxCount}} organizzatori.',
  ORGANIZER_CANDIDATE_NOT_FOUND:
    "Prima manda l'invito. Potrai nominare questa persona quando lo avrà aperto.",
};

export const registrationErrors = {
  REGISTRATION_NOT_FOUND: 'Questa squadra non è più nel torneo.',
  REGISTRATION_DEADLINE_PASSED: 'Le iscrizioni sono chiuse.',
  REGISTRATION_NOT_ACTIVE: 'Questa iscrizione è stata rifiutata o ritirata.',
  TOURNAMENT_FULL: "In questo torneo c'è posto solo per {{maxTeams}} squadre.",
  TEAM_SPORT_MISMATCH: 'Questa squadra pratica un altro sport.',
  SQUAD_TOO_SMALL: 'Servono almeno {{teamSize}} giocatori (in lista: {{playerCount}}).',
  SQUAD_TRIM_NOT_ALLOWED: 'In un torneo ufficiale non si possono escludere giocatori dalla lista.',
  SQUAD_PLAYER_NOT_ON_ROSTER: 'Uno di questi giocatori ha lasciato la squadra. Ricontrolla la lista.',
  PLAYER_IN_OTHER_SQUAD: '{{playerName}} gioca già per {{teamName}} in questo torneo.',
  SQUAD_DOCUMENTS_MISSING: 'Non puoi ancora approvare: manca il documento di {{playerNames}}.',
  ADDED_PLAYER_DOCUMENTS_MISSING: 'Manca il documento di {{playerNames}}. Si aggiunge dalle Impostazioni.',
  NAMED_TEAMS_NOT_ALLOWED: 'In un torneo ufficiale ogni capitano iscrive la propria squadra.',
  NAMED_TEAM_DUPLICATE: "Un'altra squadra del torneo ha questo nome.",
  REGISTERED_TEAM_NOT_RENAMABLE: 'Solo il capitano può rinominare questa squadra.',
};

export const documentErrors = {
  TAX_CODE_CHECK_LETTER:
    "L'ultima lettera non corrisponde al resto del codice. Controlla che non ci siano errori.",
  DOCUMENTS_NOT_ON_FILE: 'Prima aggiungi i tuoi documenti.',
  DOCUMENTS_NOT_REQUESTED: 'A questo torneo non servono più i tuoi documenti.',
  DOCUMENTS_NOT_ACCESSIBLE: 'Questi documenti non sono condivisi con te.',
};
