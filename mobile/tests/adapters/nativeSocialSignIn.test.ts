import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { formatFullName, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { nativeSocialSignIn } from '../../adapters/native/nativeSocialSignIn';

jest.mock('expo-apple-authentication');
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const GOOGLE_RESPONSE = { type: 'success', data: { idToken: 'google-token', user: { name: 'Anna Verdi' } } };

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { googleWebClientId: 'web-client', googleIosClientId: 'ios-client' };
});

describe('listProviders', () => {
  it('lists Apple on iOS only', () => {
    expect(nativeSocialSignIn.listProviders()).toEqual(
      Platform.select({ ios: ['apple', 'google'], android: ['google'] }),
    );
  });

  it("omits Google without this platform's client id", () => {
    Constants.expoConfig.extra = Platform.select({
      ios: { googleWebClientId: 'web-client' },
      android: { googleIosClientId: 'ios-client' },
    });

    expect(nativeSocialSignIn.listProviders()).not.toContain('google');
  });
});

describe('an Apple authorization', () => {
  it('holds the token, the authorization code and the name', async () => {
    signInAsync.mockResolvedValueOnce({
      identityToken: 'apple-token',
      authorizationCode: 'code',
      fullName: { givenName: 'Anna' },
    });
    formatFullName.mockImplementationOnce(({ givenName }) => givenName);

    expect(await nativeSocialSignIn.requestAuthorization('apple')).toEqual({
      credential: { provider: 'apple', idToken: 'apple-token', authorizationCode: 'code' },
      name: 'Anna',
    });
  });

  it('is null when the user cancels', async () => {
    signInAsync.mockRejectedValueOnce(Object.assign(new Error('canceled'), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await nativeSocialSignIn.requestAuthorization('apple')).toBeNull();
  });

  it('rejects for any other failure', async () => {
    signInAsync.mockRejectedValueOnce(Object.assign(new Error('failed'), { code: 'ERR_REQUEST_FAILED' }));

    await expect(nativeSocialSignIn.requestAuthorization('apple')).rejects.toThrow('failed');
  });
});

describe('a Google authorization', () => {
  it('holds the name and a token requested for the configured clients', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce(GOOGLE_RESPONSE);

    expect(await nativeSocialSignIn.requestAuthorization('google')).toEqual({
      credential: { provider: 'google', idToken: 'google-token' },
      name: 'Anna Verdi',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-client',
      iosClientId: 'ios-client',
    });
  });

  it("ends Google's session", async () => {
    GoogleSignin.signIn.mockResolvedValueOnce(GOOGLE_RESPONSE);

    await nativeSocialSignIn.requestAuthorization('google');

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('is null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await nativeSocialSignIn.requestAuthorization('google')).toBeNull();
  });

  it('rejects without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

    await expect(nativeSocialSignIn.requestAuthorization('google')).rejects.toThrow(
      'PLAY_SERVICES_NOT_AVAILABLE',
    );
  });
});
