import { Share } from 'react-native';

import type { TextSharingAdapter } from '../textSharing';

// expo-sharing accepts local files only.
export const nativeTextSharing: TextSharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
