export const calendar = {
  title: 'Calendario',
  rowHint: 'Le tue partite nella tua app di calendario',
  headline: 'Non perderti una partita',
  intro:
    'Iscriviti una volta: le tue partite e quelle della tua squadra compaiono nel calendario. Spostamenti e annullamenti si aggiornano da soli.',
  enable: 'Crea il mio link',
  link: 'Il tuo link privato',
  privacy: 'Chiunque abbia questo link può vedere quando e dove giochi.',
  copy: 'Copia il link',
  copied: 'Link copiato',
  subscribe: 'Aggiungi al calendario',
  noCalendarApp: 'Nessuna app qui apre i link di calendario. Copia il link.',
  googleTitle: 'Usi Google Calendar?',
  googleSteps:
    'Aprilo nel browser, scegli Altri calendari, poi Da URL, e incolla il link. Può impiegare qualche ora a mostrare una modifica.',
  revoke: 'Disattiva questo link',
  revokeQuestion: 'Disattivare il link?',
  revokeMessage: 'I calendari che lo usano smettono di aggiornarsi. Puoi creare un nuovo link quando vuoi.',
  revokeConfirm: 'Disattiva',
};
