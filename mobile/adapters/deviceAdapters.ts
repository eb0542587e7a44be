import type { CacheStorageAdapter } from './cacheStorage';
import type { DateTimePickerAdapter } from './dateTimePicker';
import type { GeolocationAdapter } from './geolocation';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { SecureStorageAdapter } from './secureStorage';
import type { SystemSettingsAdapter } from './systemSettings';
import type { TextSharingAdapter } from './textSharing';
import type { ToastAdapter } from './toast';

/** The native features that an entry point hands to the app. */
export interface DeviceAdapters {
  cacheStorage: CacheStorageAdapter;
  dateTimePicker: DateTimePickerAdapter;
  geolocation: GeolocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  secureStorage: SecureStorageAdapter;
  systemSettings: SystemSettingsAdapter;
  textSharing: TextSharingAdapter;
  toast: ToastAdapter;
}
