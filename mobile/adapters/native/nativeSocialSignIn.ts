import { SOCIAL_PROVIDERS } from '@cinque/core';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as z from 'zod';

import type { SocialAuthorization, SocialSignInAdapter } from '../socialSignIn';

const clientIdsSchema = z
  .object({ googleWebClientId: z.string(), googleIosClientId: z.string() })
  .partial()
  .default({});
const appleCancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

export const nativeSocialSignIn: SocialSignInAdapter = {
  listProviders() {
    const { webClientId, iosClientId } = getGoogleClientIds();
    const isIos = Platform.OS === 'ios';
    const isAvailable = { apple: isIos, google: Boolean(isIos ? iosClientId : webClientId) };
    return SOCIAL_PROVIDERS.filter((provider) => isAvailable[provider]);
  },
  requestAuthorization: (provider) =>
    provider === 'apple' ? requestAppleAuthorization() : requestGoogleAuthorization(),
};

function getGoogleClientIds(): { webClientId?: string; iosClientId?: string } {
  const extra = clientIdsSchema.parse(Constants.expoConfig?.extra);
  return { webClientId: extra.googleWebClientId, iosClientId: extra.googleIosClientId };
}

async function requestAppleAuthorization(): Promise<SocialAuthorization | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('Apple credential has no identityToken or authorizationCode');
    }
    return {
      credential: { provider: 'apple', idToken: identityToken, authorizationCode },
      name: fullName === null ? '' : formatFullName(fullName),
    };
  } catch (error) {
    if (appleCancellationSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleAuthorization(): Promise<SocialAuthorization | null> {
  GoogleSignin.configure(getGoogleClientIds());
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }

  // The app has its own session. Ending Google's leaves no account on the phone, and restores the chooser.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (idToken === null) {
    throw new Error('Google response has no idToken; check googleWebClientId');
  }
  return { credential: { provider: 'google', idToken }, name: user.name ?? '' };
}
