export const home = {
  create: 'Crea',
  createMatch: 'Crea una partita',
  emptyTitle: 'Ancora nessuna partita',
  emptyMessage: 'Scegli orario e campo, condividi il link e guarda i posti riempirsi.',
};
