const LOCALES = [{ languageCode: 'en', regionCode: 'IT' }];

module.exports = {
  getLocales: () => LOCALES,
  useLocales: () => LOCALES,
  getCalendars: () => [{ timeZone: 'Europe/Rome' }],
};
