import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativeImagePicker } from '../../adapters/native/nativeImagePicker';

jest.mock('expo-image-picker');

/** Makes the library return one HEIC file that decodes to `width` by `height` pixels. */
function stubLibraryImage(width: number, height: number) {
  const file = new File(Paths.cache, 'IMG_0001.heic');
  file.write('heic');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, width: 0, height: 0 }],
  });

  let size = { width, height };
  ImageManipulator.manipulate.mockReturnValue({
    resize(newSize) {
      size = { width: newSize.width, height: (newSize.width * height) / width };
      return this;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: new File(Paths.cache, `encoded.${format}`).uri }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  });
  return file;
}

it.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync],
  ['library', ImagePicker.requestMediaLibraryPermissionsAsync],
])('reports a denied %s permission', async (source, requestPermission) => {
  requestPermission.mockResolvedValueOnce({ granted: false });

  expect(await nativeImagePicker.requestPermission(source)).toBe(false);
});

it('returns no image when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImages('camera', 'chat_image', 1)).toEqual([]);
});

it('re-encodes a small HEIC image as JPEG without enlarging it', async () => {
  stubLibraryImage(800, 600);

  expect(await nativeImagePicker.pickImages('library', 'chat_image', 1)).toMatchObject([
    { name: 'encoded.jpeg', mimeType: 'image/jpeg', width: 800 },
  ]);
});

it('limits the longer edge of a portrait image', async () => {
  stubLibraryImage(3024, 4032);

  expect(await nativeImagePicker.pickImages('library', 'gallery_photo', 1)).toMatchObject([
    { width: 1536, height: 2048 },
  ]);
});

it("deletes the picker's copy of a document", async () => {
  const pickedFile = stubLibraryImage(800, 600);

  await nativeImagePicker.pickImages('library', 'document', 1);

  expect(pickedFile.exists).toBe(false);
});
