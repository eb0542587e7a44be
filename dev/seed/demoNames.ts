const FIRST_NAMES =
  'Marco Sara Luca Giulia Omar Davide Elena Paolo Andrei Chiara Matteo Amina Tommaso Irene Youssef Nicola Marta'.split(
    ' ',
  );
const LAST_NAMES =
  'Rossi Conti Bassi Ferri Diallo Neri Riva Greco Pop Galli Monti Haddad Serra Villa Amrani Fabbri Leone Costa Vitali'.split(
    ' ',
  );

/** Returns a fictional name. The list lengths are coprime, so the first 323 indexes give distinct names. */
export function getDemoName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}
