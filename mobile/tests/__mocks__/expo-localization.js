module.exports = {
  getLocales: () => [{ languageCode: 'en', regionCode: 'IT' }],
  getCalendars: () => [{ timeZone: 'Europe/Rome' }],
};
