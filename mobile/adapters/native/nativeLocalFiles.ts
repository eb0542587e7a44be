import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFilesAdapter } from '../localFiles';

const STORED_IMAGES_DIRECTORY = 'unsent-images';

export const nativeLocalFiles: LocalFilesAdapter = {
  // React Native's network layer streams the file that such an object names.
  createFilePart: ({ uri, name, mimeType }) => Promise.resolve({ uri, name, type: mimeType }),
  async storeImage({ uri, ...storedImage }) {
    const directory = new Directory(Paths.document, STORED_IMAGES_DIRECTORY);
    directory.create({ idempotent: true });
    await new File(uri).move(new File(directory, storedImage.name));
    return storedImage;
  },
  getStoredImage: (image) => ({
    ...image,
    uri: new File(Paths.document, STORED_IMAGES_DIRECTORY, image.name).uri,
  }),
  deleteFile({ uri }) {
    if (!uri.startsWith('data:')) {
      deleteIfPresent(new File(uri));
    }
  },
};

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
