export const crash = {
  title: 'Questa schermata si è bloccata',
  message: 'È colpa nostra, non tua. Tutto quello che hai salvato è ancora lì.',
};
