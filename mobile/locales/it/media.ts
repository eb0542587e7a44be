export const media = {
  source: { camera: 'Scatta una foto', library: 'Scegli dalla libreria' },
  deniedTitle: { camera: 'La fotocamera è disattivata', library: "L'accesso alle foto è disattivato" },
  deniedHint: {
    camera: 'Nelle Impostazioni, consenti a Cinque di usarla per scattare una foto.',
    library: 'Attiva le foto per Cinque nelle Impostazioni. Inviamo solo quelle che scegli.',
  },
  pickFailed: "Impossibile aprire l'immagine. Provane un'altra.",
  uploading: 'Invio in corso',
  percent: '{{percent}}%',
  addPhoto: 'Aggiungi una foto',
  changePhoto: 'Cambia foto',
  share: 'Condividi',
  shareFailed: 'Impossibile condividere la foto. Controlla la connessione.',
  viewer: 'Visualizzatore di foto',
  previous: 'Foto precedente',
  next: 'Foto successiva',
  position: '{{position}} di {{count}}',
  positionOfMore: '{{position}} di {{count}}+',
};

export const mediaErrors = {
  FILE_TOO_LARGE: 'Il file supera i {{maxMegabytes}} MB.',
  IMAGE_TOO_LARGE: "L'immagine supera i {{maxMegapixels}} megapixel.",
  STORAGE_QUOTA_EXCEEDED:
    'Hai già caricato {{maxGigabytes}} GB. Elimina qualche tua foto per aggiungerne altre.',
  FILE_NOT_IMAGE: 'Puoi inviare solo immagini JPEG e PNG.',
  FILE_NOT_PDF: 'Questo file non è un PDF.',
  FILE_CORRUPT: "Il file è danneggiato o incompleto. Prova con un'altra copia.",
  MEDIA_NOT_FOUND: 'Questo file non è più disponibile.',
  MEDIA_NOT_ATTACHABLE: "Il caricamento è scaduto. Aggiungi di nuovo l'immagine o il file.",
  MEDIA_LINK_INVALID: 'Il link è scaduto. Apri di nuovo il file.',
};
