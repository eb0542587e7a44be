import type { ErrorCode, Language } from '@cinque/core';

interface Message {
  title: string;
  description: string;
}

interface LayoutTexts {
  tagline: string;
  links: { privacy: string; terms: string; deleteAccount: string };
  notFound: Message;
  failure: Message;
  refusals: Partial<Record<ErrorCode, Message>>;
}

export const LAYOUT_TEXTS: Record<Language, LayoutTexts> = {
  en: {
    tagline: 'Cinque is the free app for five-a-side matches and tournaments.',
    links: { privacy: 'Privacy', terms: 'Terms', deleteAccount: 'Delete account' },
    notFound: { title: 'There’s nothing here', description: 'The link may be incomplete or out of date.' },
    failure: { title: 'Something went wrong on our side', description: 'Reload the page in a moment.' },
    refusals: {
      RATE_LIMITED: { title: 'Too many attempts', description: 'Wait a few minutes, then reload the page.' },
      EVENT_CLOSED: {
        title: 'This event is closed',
        description: 'It has finished or was cancelled. Ask for a link to the next one.',
      },
      INVITE_CODE_NOT_FOUND: {
        title: 'We don’t know this code',
        description: 'No match, team or tournament has it. Check the link, or ask for it again.',
      },
      INVITE_CODE_REPLACED: {
        title: 'This code was replaced',
        description: 'Ask whoever invited you for the new link.',
      },
      TOURNAMENT_NOT_FOUND: {
        title: 'Tournament not found',
        description: 'It may be private. Ask its organizer for an invite.',
      },
    },
  },
  it: {
    tagline: 'Cinque è l’app gratuita per partite e tornei di calcetto.',
    links: { privacy: 'Privacy', terms: 'Termini', deleteAccount: 'Elimina account' },
    notFound: { title: 'Qui non c’è niente', description: 'Il link potrebbe essere incompleto o scaduto.' },
    failure: {
      title: 'Qualcosa è andato storto da parte nostra',
      description: 'Ricarica la pagina tra poco.',
    },
    refusals: {
      RATE_LIMITED: {
        title: 'Troppi tentativi',
        description: 'Aspetta qualche minuto, poi ricarica la pagina.',
      },
      EVENT_CLOSED: {
        title: 'Questo evento è chiuso',
        description: 'È finito o è stato annullato. Chiedi il link del prossimo.',
      },
      INVITE_CODE_NOT_FOUND: {
        title: 'Non conosciamo questo codice',
        description: 'Nessuna partita, squadra o torneo lo usa. Controlla il link o fattelo rimandare.',
      },
      INVITE_CODE_REPLACED: {
        title: 'Questo codice è stato sostituito',
        description: 'Chiedi il nuovo link a chi ti ha invitato.',
      },
      TOURNAMENT_NOT_FOUND: {
        title: 'Torneo non trovato',
        description: 'Potrebbe essere privato. Chiedi un invito a chi lo organizza.',
      },
    },
  },
};
