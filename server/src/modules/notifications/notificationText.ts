import type { Language, NotificationEvent, NotificationText } from '@cinque/core';

import { buildEnglishBody } from './englishBodies';
import { buildItalianBody } from './italianBodies';

const WORDING_BY_LANGUAGE = {
  en: { buildBody: buildEnglishBody, unknownActorName: 'Someone', untitledMatchName: 'Match' },
  it: { buildBody: buildItalianBody, unknownActorName: 'Qualcuno', untitledMatchName: 'Partita' },
};

/** Writes `event` for a push or the list: the title names the record, and the body says what happened. */
export function buildNotificationText(
  event: NotificationEvent,
  actor: { displayName: string } | null,
  language: Language,
): NotificationText {
  const { buildBody, unknownActorName, untitledMatchName } = WORDING_BY_LANGUAGE[language];
  // A deleted account has an empty displayName.
  const body = buildBody(event, actor?.displayName || unknownActorName);
  if ('match' in event) {
    return { title: event.match.title || `${untitledMatchName} · ${event.match.venue.name}`, body };
  }
  return { title: 'team' in event ? event.team.name : event.tournament.name, body };
}
