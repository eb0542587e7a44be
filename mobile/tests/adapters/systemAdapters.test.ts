import NetInfo from '@react-native-community/netinfo';
import { toFormData } from 'axios';
import { AccessibilityInfo, AppState, Keyboard, Linking, Platform, Share } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { Snackbar } from 'react-native-snackbar';

import { nativeCacheStorage } from '../../adapters/native/nativeCacheStorage';
import { nativeLocalFiles } from '../../adapters/native/nativeLocalFiles';
import { nativeNetwork } from '../../adapters/native/nativeNetwork';
import { nativeSecureStorage } from '../../adapters/native/nativeSecureStorage';
import { nativeSystemSettings } from '../../adapters/native/nativeSystemSettings';
import { nativeTextSharing } from '../../adapters/native/nativeTextSharing';
import { nativeToast } from '../../adapters/native/nativeToast';
import { removeFooter, setFooterHeight } from '../../store/footerStore';

jest.mock('react-native-safe-area-context', () => ({ initialWindowMetrics: { insets: { bottom: 34 } } }));

describe.each([
  ['nativeCacheStorage', nativeCacheStorage],
  ['nativeSecureStorage', nativeSecureStorage],
])('%s', (_name, storage) => {
  it('returns the latest value of a key', async () => {
    await storage.setItem('key', 'a longer first value');
    await storage.setItem('key', 'second');

    expect(await storage.getItem('key')).toBe('second');
  });

  it('returns null for a key that was removed twice', async () => {
    await storage.setItem('key', 'value');
    await storage.removeItem('key');
    await storage.removeItem('key');

    expect(await storage.getItem('key')).toBeNull();
  });
});

describe('nativeLocalFiles', () => {
  it("creates a part that axios hands to React Native's FormData as one file", async () => {
    const file = { uri: 'file:///cache/a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

    const formData = toFormData({ file: await nativeLocalFiles.createFilePart(file) }, new NativeFormData());

    expect(formData.getParts()).toMatchObject([{ fieldName: 'file', uri: file.uri, type: 'image/jpeg' }]);
  });
});

describe('nativeNetwork', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    nativeNetwork.watchConnection(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  it('reads the connection again on a return to the foreground', () => {
    nativeNetwork.watchConnection(jest.fn());
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;

    changeAppState('background');
    changeAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('nativeToast', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
  });

  afterEach(() => {
    jest.useRealTimers();
    removeFooter('footer');
  });

  it('closes the keyboard, which would cover the toast', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    nativeToast.showToast({ text: 'Saved' });

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('adds the bottom inset to its margin on iOS only', () => {
    nativeToast.showToast({ text: 'Saved' });
    jest.runAllTimers();

    expect(Snackbar.show.mock.lastCall[0].marginBottom).toBe(Platform.select({ ios: 114, android: 80 }));
  });

  it('stays above a footer that grows with the same action', () => {
    nativeToast.showToast({ text: 'Saved' });
    setFooterHeight('footer', 132);
    jest.runAllTimers();

    expect(Snackbar.show.mock.lastCall[0].marginBottom).toBe(Platform.select({ ios: 174, android: 140 }));
  });

  it('never shows a toast that was dismissed during the layout delay', () => {
    nativeToast.showToast({ text: 'Saved' });
    nativeToast.dismissToast();
    jest.runAllTimers();

    expect(Snackbar.show).not.toHaveBeenCalled();
  });

  it('announces its text on iOS only', () => {
    nativeToast.showToast({ text: 'Saved' });
    jest.runAllTimers();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
      Platform.select({ ios: [['Saved', { queue: true }]], android: [] }),
    );
  });

  it('passes its action to the snackbar', () => {
    const onPress = jest.fn();

    nativeToast.showToast({ text: 'Not saved', action: { label: 'Retry', onPress } });
    jest.runAllTimers();

    expect(Snackbar.show.mock.lastCall[0].action).toMatchObject({ text: 'Retry', onPress });
  });
});

describe('nativeTextSharing', () => {
  it('shares a link as `message`, because Android drops `url`', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await nativeTextSharing.shareText('https://cinque.example/join/ABC234');

    expect(share).toHaveBeenLastCalledWith({ message: 'https://cinque.example/join/ABC234' });
  });

  it('resolves when the user cancels', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await expect(nativeTextSharing.shareText('ABC234')).resolves.toBeUndefined();
  });
});

describe('nativeSystemSettings', () => {
  it("opens the app's page in the system settings", async () => {
    await nativeSystemSettings.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
