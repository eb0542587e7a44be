export const publicPage = {
  title: 'Pagina web in diretta',
  hint: 'Da seguire o stampare, anche senza app',
  share: 'Condividi la pagina web',
  shareMessage: 'Segui {{name}} in diretta: {{url}}',
};
