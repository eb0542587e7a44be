import type { CacheStorageAdapter } from './cacheStorage';
import type { CrashReporterAdapter } from './crashReporter';
import type { DateTimePickerAdapter } from './dateTimePicker';
import type { FileSharingAdapter } from './fileSharing';
import type { GeolocationAdapter } from './geolocation';
import type { ImagePickerAdapter } from './imagePicker';
import type { LocalFilesAdapter } from './localFiles';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { PdfPickerAdapter } from './pdfPicker';
import type { PdfViewerAdapter } from './pdfViewer';
import type { PushAdapter } from './push';
import type { ScreenReaderAdapter } from './screenReader';
import type { SecureStorageAdapter } from './secureStorage';
import type { SocialSignInAdapter } from './socialSignIn';
import type { SystemSettingsAdapter } from './systemSettings';
import type { TextSharingAdapter } from './textSharing';
import type { ToastAdapter } from './toast';

/** The native features that an entry point hands to the app. */
export interface DeviceAdapters {
  cacheStorage: CacheStorageAdapter;
  crashReporter: CrashReporterAdapter;
  dateTimePicker: DateTimePickerAdapter;
  fileSharing: FileSharingAdapter;
  geolocation: GeolocationAdapter;
  imagePicker: ImagePickerAdapter;
  localFiles: LocalFilesAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  pdfPicker: PdfPickerAdapter;
  pdfViewer: PdfViewerAdapter;
  push: PushAdapter;
  screenReader: ScreenReaderAdapter;
  secureStorage: SecureStorageAdapter;
  socialSignIn: SocialSignInAdapter;
  systemSettings: SystemSettingsAdapter;
  textSharing: TextSharingAdapter;
  toast: ToastAdapter;
}
