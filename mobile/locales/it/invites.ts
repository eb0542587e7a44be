export const invites = {
  title: 'Invito',
  code: 'Codice invito',
  joinByCode: 'Usa un codice',
  paste: 'Incolla',
  open: 'Vai',
  copy: 'Copia il codice',
  copied: 'Codice copiato',
  showQrCode: 'Mostra il codice QR',
  qrTitle: 'Inquadra per entrare',
  qrLabel: 'Codice QR del link di invito',
  share: 'Invia invito',
  shareMessage: '{{summary}}\nEntra su Cinque: {{url}}\nCodice: {{code}}',
};

export const inviteErrors = {
  INVITE_CODE_MALFORMED: 'Un codice ha 6 lettere e cifre, come K7M4QX.',
  INVITE_CODE_NOT_FOUND: 'Nessuna partita, squadra o torneo ha questo codice.',
  INVITE_CODE_REPLACED: 'Questo codice è stato sostituito. Chiedi quello nuovo.',
  EVENT_CLOSED: 'Questo evento è chiuso',
};
