import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

// Expo compiles only this file, so it cannot import constants/colors.ts.
const BACKGROUND_COLOR = '#020617';
const PRIMARY_COLOR = '#FF3E00';

// A release build without one of these would install, and then crash at launch or on the first map.
const REQUIRED_VARIABLES = ['PUBLIC_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];

const environment: Record<string, string | undefined> = process.env;

/** Adds the artwork and everything that needs credentials to `config`, which is the content of app.json. */
export default function createReleaseConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const apiUrl = environment.PUBLIC_URL?.replace(/\/+$/, '');
  const inviteUrl = apiUrl ? new URL(`${apiUrl}/join/`) : undefined;

  const releaseConfig: ExpoConfig = {
    ...config,
    icon: './assets/icon.png',
    ios: {
      ...config.ios,
      googleServicesFile: environment.GOOGLE_SERVICES_PLIST,
      usesAppleSignIn: true,
      associatedDomains: inviteUrl && [`applinks:${inviteUrl.hostname}`],
    },
    android: {
      ...config.android,
      googleServicesFile: environment.GOOGLE_SERVICES_JSON,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
      intentFilters: inviteUrl && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: inviteUrl.hostname, pathPrefix: inviteUrl.pathname },
        },
      ],
    },
    plugins: config.plugins?.concat(listReleasePlugins()),
    extra: {
      apiUrl,
      googleWebClientId: environment.GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: environment.GOOGLE_IOS_CLIENT_ID,
    },
  };
  // Mods run only in `expo prebuild`, so exporting the bundles needs no credentials.
  return withAndroidManifest(withInfoPlist(releaseConfig, assertVariablesSet), assertVariablesSet);
}

function listReleasePlugins(): NonNullable<ExpoConfig['plugins']> {
  const plugins: ExpoConfig['plugins'] = [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-apple-authentication',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    // Firebase through Swift Package Manager needs dynamic frameworks, with which Google Maps does not link.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ];
  if (environment.GOOGLE_IOS_CLIENT_ID) {
    const iosUrlScheme = environment.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return plugins;
}

function assertVariablesSet<Config>(config: Config): Config {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`invalid configuration: ${missingNames.join(', ')} not set`);
  }
  return config;
}
