import type { LocalFilesAdapter } from '@cinque/mobile/adapters/localFiles';

const KEY_PREFIX = 'image:';

/** In a browser, the URI of a picked image is a data URL, which `localStorage` keeps across a reload. */
export const fakeLocalFiles: LocalFilesAdapter = {
  createFilePart: async (file) => (await fetch(file.uri)).blob(),
  storeImage({ uri, ...storedImage }) {
    localStorage.setItem(KEY_PREFIX + storedImage.name, uri);
    return Promise.resolve(storedImage);
  },
  getStoredImage: (image) => ({ ...image, uri: localStorage.getItem(KEY_PREFIX + image.name) ?? '' }),
  deleteFile: (file) => localStorage.removeItem(KEY_PREFIX + file.name),
};
