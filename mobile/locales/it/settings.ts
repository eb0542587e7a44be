export const settings = {
  title: 'Impostazioni',
  theme: 'Tema',
  language: 'Lingua',
  system: 'Sistema',
  dark: 'Scuro',
  light: 'Chiaro',
  en: 'English',
  it: 'Italiano',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage: 'Le tue partite restano nel tuo account. Le bozze vengono rimosse da questo telefono.',
  signOutUnsent_one: '1 messaggio o risultato non è ancora stato inviato. Se esci andrà perso.',
  signOutUnsent_other:
    '{{count}} messaggi o risultati non sono ancora stati inviati. Se esci andranno persi.',
};
