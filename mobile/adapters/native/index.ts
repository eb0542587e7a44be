import type { DeviceAdapters } from '../deviceAdapters';
import { nativeCacheStorage } from './nativeCacheStorage';
import { nativeCrashReporter } from './nativeCrashReporter';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeGeolocation } from './nativeGeolocation';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeLocalFiles } from './nativeLocalFiles';
import { nativeMap } from './nativeMap';
import { nativeNetwork } from './nativeNetwork';
import { nativePdfPicker } from './nativePdfPicker';
import { nativePdfViewer } from './nativePdfViewer';
import { nativePush } from './nativePush';
import { nativeScreenReader } from './nativeScreenReader';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSocialSignIn } from './nativeSocialSignIn';
import { nativeSystemSettings } from './nativeSystemSettings';
import { nativeTextSharing } from './nativeTextSharing';
import { nativeToast } from './nativeToast';

export const nativeAdapters: DeviceAdapters = {
  cacheStorage: nativeCacheStorage,
  crashReporter: nativeCrashReporter,
  dateTimePicker: nativeDateTimePicker,
  fileSharing: nativeFileSharing,
  geolocation: nativeGeolocation,
  imagePicker: nativeImagePicker,
  localFiles: nativeLocalFiles,
  map: nativeMap,
  network: nativeNetwork,
  pdfPicker: nativePdfPicker,
  pdfViewer: nativePdfViewer,
  push: nativePush,
  screenReader: nativeScreenReader,
  secureStorage: nativeSecureStorage,
  socialSignIn: nativeSocialSignIn,
  systemSettings: nativeSystemSettings,
  textSharing: nativeTextSharing,
  toast: nativeToast,
};
