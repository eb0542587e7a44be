import type { Language } from '@cinque/core';

const ENGLISH_TEXTS = {
  headings: { match: 'Match invite', tournament: 'Tournament invite', team: 'Team invite' },
  code: 'Invite code',
  openApp: 'Open in Cinque',
  follow: 'Follow the results here',
  installHint: 'No app yet? Install Cinque, sign in, and type this code under Join by code.',
  matchFull: 'Match full',
  formatSpotCount: (count: number) => (count === 1 ? '1 spot left' : `${count} spots left`),
};

export const INVITE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  it: {
    headings: { match: 'Invito alla partita', tournament: 'Invito al torneo', team: 'Invito in squadra' },
    code: 'Codice invito',
    openApp: 'Apri in Cinque',
    follow: 'Segui qui i risultati',
    installHint: 'Non hai l’app? Installa Cinque, accedi e scrivi questo codice in Entra con un codice.',
    matchFull: 'Partita al completo',
    formatSpotCount: (count) => (count === 1 ? '1 posto libero' : `${count} posti liberi`),
  },
};
