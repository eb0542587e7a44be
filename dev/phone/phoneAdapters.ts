import type { DeviceAdapters } from '@cinque/mobile/adapters/deviceAdapters';
import { nativeCacheStorage } from '@cinque/mobile/adapters/native/nativeCacheStorage';
import { nativeDateTimePicker } from '@cinque/mobile/adapters/native/nativeDateTimePicker';
import { nativeFileSharing } from '@cinque/mobile/adapters/native/nativeFileSharing';
import { nativeGeolocation } from '@cinque/mobile/adapters/native/nativeGeolocation';
import { nativeImagePicker } from '@cinque/mobile/adapters/native/nativeImagePicker';
import { nativeLocalFiles } from '@cinque/mobile/adapters/native/nativeLocalFiles';
import { nativeNetwork } from '@cinque/mobile/adapters/native/nativeNetwork';
import { nativePdfPicker } from '@cinque/mobile/adapters/native/nativePdfPicker';
import { nativePdfViewer } from '@cinque/mobile/adapters/native/nativePdfViewer';
import { nativeScreenReader } from '@cinque/mobile/adapters/native/nativeScreenReader';
import { nativeSecureStorage } from '@cinque/mobile/adapters/native/nativeSecureStorage';
import { nativeSystemSettings } from '@cinque/mobile/adapters/native/nativeSystemSettings';
import { nativeTextSharing } from '@cinque/mobile/adapters/native/nativeTextSharing';
import { nativeToast } from '@cinque/mobile/adapters/native/nativeToast';

import { fakeCrashReporter } from '../fakes/mobile/fakeCrashReporter';
import { fakeMap } from '../fakes/mobile/fakeMap';
import { fakeSocialSignIn } from '../fakes/mobile/fakeSocialSignIn';
import { fakePhonePush } from './fakePhonePush';

/** `nativeAdapters` is not reused, because it imports the native modules that this build does not link. */
export const phoneAdapters: DeviceAdapters = {
  cacheStorage: nativeCacheStorage,
  dateTimePicker: nativeDateTimePicker,
  fileSharing: nativeFileSharing,
  geolocation: nativeGeolocation,
  imagePicker: nativeImagePicker,
  localFiles: nativeLocalFiles,
  network: nativeNetwork,
  pdfPicker: nativePdfPicker,
  pdfViewer: nativePdfViewer,
  screenReader: nativeScreenReader,
  secureStorage: nativeSecureStorage,
  systemSettings: nativeSystemSettings,
  textSharing: nativeTextSharing,
  toast: nativeToast,

  crashReporter: fakeCrashReporter,
  map: fakeMap,
  push: fakePhonePush,
  socialSignIn: fakeSocialSignIn,
};
