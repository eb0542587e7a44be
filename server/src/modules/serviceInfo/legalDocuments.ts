import type { Language, LegalDocument, LegalDocumentName } from '@cinque/core';

import type { Config } from '../../config';
import { ENGLISH_DOCUMENTS } from './englishDocuments';
import { ITALIAN_DOCUMENTS } from './italianDocuments';

const DOCUMENTS_BY_LANGUAGE = { en: ENGLISH_DOCUMENTS, it: ITALIAN_DOCUMENTS };

/** Returns the one text that both the app and the web page show. */
export function getLegalDocument(
  { SUPPORT_EMAIL }: Config,
  name: LegalDocumentName,
  language: Language,
): LegalDocument {
  const contactByLanguage = {
    en: { heading: 'Contact', paragraphs: [`For any question or request, write to ${SUPPORT_EMAIL}.`] },
    it: { heading: 'Contatti', paragraphs: [`Per domande o richieste, scrivi a ${SUPPORT_EMAIL}.`] },
  };
  const document = DOCUMENTS_BY_LANGUAGE[language][name];
  return {
    ...document,
    sections: [...document.sections, { topic: 'contact', ...contactByLanguage[language] }],
  };
}
