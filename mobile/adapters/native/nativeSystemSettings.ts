import { openSettings } from 'expo-linking';

import type { SystemSettingsAdapter } from '../systemSettings';

export const nativeSystemSettings: SystemSettingsAdapter = { openSettings };
