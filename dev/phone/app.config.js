const { expo: config } = require('@cinque/mobile/app.json');

// Apple registers an identifier to one team, so each free account needs its own.
const appId = process.env.DEV_APP_ID ?? 'app.cinque.dev';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...config,
  name: 'Cinque Dev',
  slug: 'cinque-dev',
  icon: require.resolve('@cinque/mobile/assets/icon.png'),
  ios: { ...config.ios, bundleIdentifier: appId },
  android: { ...config.android, package: appId },
};
