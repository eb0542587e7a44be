export const profile = {
  setupTitle: 'Il tuo profilo',
  setupHint: 'Gli altri giocatori ti vedranno così.',
  editTitle: 'Modifica profilo',
  displayName: 'Nome',
  displayNamePlaceholder: 'Nome e cognome',
  sports: 'I tuoi sport',
  start: 'Si gioca',
};

export const profileErrors = {
  PROFILE_REQUIRED: 'Prima completa il tuo profilo.',
};
