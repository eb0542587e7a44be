export const galleries = {
  title: 'Galleria',
  add: 'Aggiungi foto',
  emptyTitle: 'Ancora nessuna foto',
  emptyHint: 'La formazione, il gol decisivo, la pizza dopo la partita: conserva tutto qui.',
  emptyViewerHint: 'Qui appariranno le foto aggiunte dai giocatori.',
  photoBy: 'Foto di {{name}}',
  notSent: 'Non inviata',
  retryPhoto: 'Invia di nuovo questa foto',
  uploadsFailed_one: '1 foto non inviata. {{reason}}',
  uploadsFailed_other: '{{count}} foto non inviate. {{reason}}',
  discard: 'Scarta',
  delete: 'Elimina foto',
  deleteTitle: 'Eliminare questa foto?',
  deleteMessage: 'Sparisce dalla galleria per tutti. Non si può annullare.',
};

export const galleryErrors = {
  GALLERY_PARTICIPANTS_ONLY: 'Solo chi partecipa può aggiungere foto.',
  PHOTO_NOT_FOUND: 'Questa foto è stata eliminata.',
  PHOTO_NOT_DELETABLE: "Solo chi organizza o chi l'ha aggiunta può eliminare una foto.",
};
