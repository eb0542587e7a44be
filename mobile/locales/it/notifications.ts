export const notifications = {
  title: 'Notifiche',
  settings: 'Impostazioni notifiche',
  new: 'Nuova',
  emptyTitle: 'Per ora tutto tranquillo',
  emptyMessage: 'Qui troverai inviti, cambi di programma e risultati.',
  offerTitle: 'Non perderti una partita',
  offerMessage: "Scopri subito se cambia l'orario, si libera un posto o un compagno ti scrive.",
  turnOn: 'Avvisami',
  notNow: 'Non ora',
  deniedTitle: 'Le notifiche sono disattivate su questo telefono',
  deniedMessage:
    'Consentile nelle impostazioni del telefono per sapere subito di annullamenti e nuovi orari.',
  grantedTitle: 'Le notifiche sono attive',
  grantedMessage: 'Scegli quali ricevere sul telefono.',
  togglesTitle: 'Avvisami per',
  togglesNote: 'La campanella in Home e i messaggi non letti in Chat restano sempre aggiornati.',
  kinds: {
    invite: 'Inviti e modifiche alle partite',
    tournament: 'Novità dei tornei',
    message: 'Messaggi in chat',
  },
  kindHints: {
    invite: 'Inviti, promemoria, nuovi orari, annullamenti e richieste per la squadra',
    tournament: "Iscrizioni, calendario, risultati e voto per l'MVP",
    message: 'Tutte le chat che non hai silenziato',
  },
};
