export const draw = {
  title: 'Sorteggio',
  row: 'Sorteggio e partite',
  rowHint: 'Scambia, sostituisci o ritira squadre',
  notDrawn: 'Sorteggio non ancora fatto',
  notDrawnHint: 'Partite, classifica e tabellone appaiono dopo il sorteggio.',
  open: 'Vai al sorteggio',
  plan: 'La formula',
  planHint:
    'Il sorteggio è casuale e chiude le iscrizioni. Puoi scambiare le squadre fino al primo risultato.',
  pendingTeams_one: '1 squadra è ancora da approvare e resterebbe fuori.',
  pendingTeams_other: '{{count}} squadre sono ancora da approvare e resterebbero fuori.',
  teams: 'Squadre',
  invalidHint: 'Prima aggiungi squadre o modifica la formula.',
  make: 'Sorteggia e crea le partite',
  unlockedHint:
    'Tocca una squadra per scambiarla, sostituirla o ritirarla. Gli scambi finiscono al primo risultato.',
  lockedHint: 'Tocca una squadra per sostituirla o ritirarla. Il resto del sorteggio non cambia.',
  setTimes: 'Imposta gli orari',
  viewSchedule: 'Vedi il calendario',
  undo: {
    action: 'Annulla il sorteggio',
    title: 'Annullare il sorteggio?',
    message: 'Partite e orari vengono eliminati e il torneo torna alle iscrizioni. Le squadre restano.',
  },
  swap: {
    action: "Scambia con un'altra squadra",
    title: 'Scambia {{team}} con',
    hint: 'Le due squadre si scambiano tutte le partite.',
    moving: 'Da spostare',
  },
  withdrawal: {
    action: 'Ritira squadra',
    title: 'Ritirare {{team}}?',
    mode: 'Le sue partite',
    modes: { forfeit: 'A tavolino', void: 'Annulla tutte' },
    hints: {
      forfeit: "I risultati ottenuti restano. Ogni partita rimanente va all'avversaria per 3–0.",
      void: 'Nessuna sua partita conta in classifica, nemmeno quelle già giocate.',
    },
  },
  replacement: {
    action: 'Sostituisci squadra',
    title: 'Sostituisci {{team}}',
    hint: 'La nuova squadra eredita partite e risultati. {{team}} lascia il torneo.',
    registered: 'Una squadra iscritta',
    noneRegistered:
      'Nessuna squadra in attesa. Un capitano può iscriversi con il codice {{code}} per subentrare a una squadra ritirata o aggiunta per nome.',
    name: 'Oppure un nuovo nome',
  },
};
