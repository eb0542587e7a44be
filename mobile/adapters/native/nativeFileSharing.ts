import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingAdapter } from '../fileSharing';
import { deleteIfPresent } from './nativeLocalFiles';

const SHARED_FILES_DIRECTORY = 'shared-files';

export const nativeFileSharing: FileSharingAdapter = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read a file after the sheet has closed, so it is deleted at the next share.
    const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
    deleteIfPresent(directory);
    directory.create();

    const file = new File(directory, name);
    if (typeof content === 'string') {
      file.write(content);
    } else {
      await File.downloadFileAsync(content.uri, file, { headers: content.headers });
    }
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles: () => deleteIfPresent(new Directory(Paths.cache, SHARED_FILES_DIRECTORY)),
};
