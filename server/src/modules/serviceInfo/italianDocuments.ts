import type { LegalDocument, LegalDocumentName } from '@cinque/core';

export const ITALIAN_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  privacy: {
    title: 'Informativa privacy',
    summary:
      'Cinque conserva ciò che serve per le tue partite e i tuoi tornei. Non mostra pubblicità, non ti traccia e non vende nulla.',
    sections: [
      {
        topic: 'storage',
        heading: 'Cosa conserviamo',
        paragraphs: [
          'Email, nome, sport, livello e lingua, più foto e città se le aggiungi. Se accedi con Apple o Google, anche l’identificativo che ci forniscono.',
          'Quello che fai in Cinque: partite, squadre, tornei, campi che aggiungi, inviti, messaggi, foto, valutazioni, voti, blocchi e segnalazioni. Li usiamo solo per offrire il servizio e mantenerlo sicuro.',
        ],
      },
      {
        topic: 'visibility',
        heading: 'Chi li vede',
        paragraphs: [
          'Gli altri giocatori vedono profilo, reputazione, squadre e gli eventi pubblici a cui partecipi. Non vedono mai la tua email né chi ha dato una valutazione. Una chat è letta solo dai suoi membri; i nostri moderatori vedono ciò che viene segnalato.',
          'Le stelle cambiano subito la reputazione, quindi chi riceve poche valutazioni può intuire chi le ha date. Se imposti la tua città e sei in classifica, il filtro per zona permette agli altri di capire qual è.',
          'I nomi delle squadre e i risultati di un torneo pubblico sono anche su una pagina web aperta a tutti.',
        ],
      },
      {
        topic: 'documents',
        heading: 'Documenti d’identità',
        paragraphs: [
          'I tornei ufficiali chiedono un documento e il codice fiscale, che conserviamo cifrati. Gli organizzatori possono leggerli solo dopo che li condividi con il loro torneo, e solo finché dura la tua iscrizione. Vedi ogni lettura nelle Impostazioni, dove puoi anche revocare la condivisione o cancellarli.',
        ],
      },
      {
        topic: 'location',
        heading: 'La tua posizione',
        paragraphs: [
          'Se lo consenti, la tua posizione viene arrotondata a circa 100 metri e inviata con le ricerche di partite e campi vicini. Il nostro server non la conserva.',
        ],
      },
      {
        topic: 'processors',
        heading: 'Altre aziende',
        paragraphs: [
          'Un fornitore di posta consegna i tuoi codici. Apple e Google consegnano le notifiche push, tramite un token del tuo telefono, e gestiscono l’accesso se li scegli. Google disegna le mappe e riceve i rapporti sugli arresti anomali, che non contengono nome né email. Possono trattare i dati fuori dal tuo Paese.',
        ],
      },
      {
        topic: 'retention',
        heading: 'Per quanto tempo',
        paragraphs: [
          'Finché non elimini l’account; le notifiche, per 90 giorni. L’eliminazione cancella profilo, documenti, foto e file. I tuoi messaggi, le stelle che hai dato, i risultati passati e i campi usati da un evento restano, senza più il tuo nome. I backup contengono copie precedenti finché non vengono sostituiti.',
        ],
      },
      {
        topic: 'rights',
        heading: 'I tuoi diritti',
        paragraphs: [
          'Nelle Impostazioni puoi correggere il profilo, esportare i dati ed eliminare l’account in ogni momento. Puoi anche chiederci di limitare un trattamento, opporti o presentare reclamo al Garante per la protezione dei dati personali.',
        ],
      },
    ],
  },
  terms: {
    title: 'Termini',
    summary:
      'Cinque è gratis. Usala con correttezza, rispetta gli altri giocatori e abbi cura di te in campo.',
    sections: [
      {
        topic: 'account',
        heading: 'Il tuo account',
        paragraphs: [
          'Devi avere almeno 14 anni, o di più se il tuo Paese lo richiede per i servizi online. Usa la tua email e non fingerti un’altra persona. Puoi eliminare l’account in ogni momento.',
        ],
      },
      {
        topic: 'conduct',
        heading: 'Fair play',
        paragraphs: [
          'Non tolleriamo molestie, odio, contenuti sessuali o violenti, spam né attività illegali. Valuta con onestà. Carica solo ciò che hai il diritto di condividere, con il consenso di chi vi compare.',
          'Nell’app puoi segnalare contenuti e bloccare giocatori. Possiamo rimuovere i contenuti e sospendere gli account che violano queste regole.',
        ],
      },
      {
        topic: 'content',
        heading: 'I tuoi contenuti',
        paragraphs: [
          'Quello che pubblichi resta tuo. Ci permetti di conservarlo e di mostrarlo alle persone a cui è destinato.',
        ],
      },
      {
        topic: 'events',
        heading: 'Partite e tornei',
        paragraphs: [
          'Ogni evento è gestito da chi lo organizza. Cinque non prenota campi, non incassa pagamenti e non assicura nessuno: giochi a tuo rischio.',
          'Gli organizzatori possono usare i documenti d’identità solo per il torneo con cui sono stati condivisi.',
        ],
      },
      {
        topic: 'service',
        heading: 'Il servizio',
        paragraphs: [
          'Cinque è offerta così com’è, e può cambiare o non essere disponibile in alcuni momenti. Nulla in questi termini limita i diritti che la legge ti riconosce.',
        ],
      },
    ],
  },
};
