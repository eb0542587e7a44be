/** GeoNames uses English for these Italian cities and regions, and Italian for the others. */
const ITALIAN_NAMES = new Map([
  ['Florence', 'Firenze'],
  ['Genoa', 'Genova'],
  ['Milan', 'Milano'],
  ['Naples', 'Napoli'],
  ['Rome', 'Roma'],
  ['Turin', 'Torino'],
  ['Venice', 'Venezia'],
  ['Aosta Valley', "Valle d'Aosta"],
  ['Apulia', 'Puglia'],
  ['Basilicate', 'Basilicata'],
  ['Lombardy', 'Lombardia'],
  ['Piedmont', 'Piemonte'],
  ['Sardinia', 'Sardegna'],
  ['Sicily', 'Sicilia'],
  ['The Marches', 'Marche'],
  ['Tuscany', 'Toscana'],
]);

/** Returns the name that a postal address uses for a place in Italy, and `geoNamesName` for any other. */
export function getLocalName(geoNamesName: string, countryCode: string): string {
  return countryCode === 'IT' ? (ITALIAN_NAMES.get(geoNamesName) ?? geoNamesName) : geoNamesName;
}
