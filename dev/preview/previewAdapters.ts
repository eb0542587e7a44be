import type { DeviceAdapters } from '@cinque/mobile/adapters/deviceAdapters';

import { fakeCrashReporter } from '../fakes/mobile/fakeCrashReporter';
import { fakeMap } from '../fakes/mobile/fakeMap';
import { fakeSocialSignIn } from '../fakes/mobile/fakeSocialSignIn';
import { fakeDateTimePicker } from './fakes/fakeDateTimePicker';
import { fakeFileSharing } from './fakes/fakeFileSharing';
import { fakeGeolocation } from './fakes/fakeGeolocation';
import { fakeImagePicker } from './fakes/fakeImagePicker';
import { fakeLocalFiles } from './fakes/fakeLocalFiles';
import { fakeNetwork } from './fakes/fakeNetwork';
import { fakePdfPicker } from './fakes/fakePdfPicker';
import { fakePdfViewer } from './fakes/fakePdfViewer';
import { fakePush } from './fakes/fakePush';
import { fakeScreenReader } from './fakes/fakeScreenReader';
import { fakeSecureStorage, fakeCacheStorage } from './fakes/fakeStorage';
import { fakeSystemSettings } from './fakes/fakeSystemSettings';
import { fakeTextSharing } from './fakes/fakeTextSharing';
import { fakeToast } from './fakes/fakeToast';

export const previewAdapters: DeviceAdapters = {
  crashReporter: fakeCrashReporter,
  map: fakeMap,
  socialSignIn: fakeSocialSignIn,
  dateTimePicker: fakeDateTimePicker,
  fileSharing: fakeFileSharing,
  geolocation: fakeGeolocation,
  imagePicker: fakeImagePicker,
  localFiles: fakeLocalFiles,
  network: fakeNetwork,
  pdfPicker: fakePdfPicker,
  pdfViewer: fakePdfViewer,
  push: fakePush,
  screenReader: fakeScreenReader,
  secureStorage: fakeSecureStorage,
  cacheStorage: fakeCacheStorage,
  systemSettings: fakeSystemSettings,
  textSharing: fakeTextSharing,
  toast: fakeToast,
};
