import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND_COLOR = '#020617';

const config: ExpoConfig = {
  name: 'Cinque',
  slug: 'cinque',
  version: '1.0.0',
  scheme: 'cinque',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.cinque' },
  android: {
    package: 'app.cinque',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND_COLOR },
  },
  plugins: [
    'expo-router',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Cinque uses the camera for your profile photo, match photos and identity document.',
        photosPermission:
          'Cinque sends only the photos that you pick for your profile, team, chats and galleries.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_BACKGROUND_COLOR },
    ],
  ],
  extra: { apiUrl: process.env.PUBLIC_URL },
};

export default config;
