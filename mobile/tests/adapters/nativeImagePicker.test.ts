import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativeImagePicker } from '../../adapters/native/nativeImagePicker';

jest.mock('expo-image-picker');

function createCacheFile(directoryName: string, fileName: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write('image');
  return file;
}

/** Makes the library return one HEIC file that decodes to `width` by `height` pixels. */
function stubLibraryImage(width: number, height: number) {
  const file = createCacheFile('ImagePicker', 'IMG_0001.heic');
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
      saveAsync: async ({ format, base64 }) => ({
        ...size,
        uri: createCacheFile('ImageManipulator', `encoded.${format}`).uri,
        base64: base64 ? 'AAAA' : undefined,
      }),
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

it('holds a document in memory and leaves no file', async () => {
  const pickedFile = stubLibraryImage(800, 600);

  const [image] = await nativeImagePicker.pickImages('library', 'document', 1);

  expect(image.uri).toBe('data:image/jpeg;base64,AAAA');
  expect(pickedFile.exists).toBe(false);
  expect(new File(Paths.cache, 'ImageManipulator', image.name).exists).toBe(false);
});

it("deletes the picker's copy of an image that cannot be decoded", async () => {
  const pickedFile = stubLibraryImage(800, 600);
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('corrupt')) });

  await expect(nativeImagePicker.pickImages('library', 'document', 1)).rejects.toThrow('corrupt');

  expect(pickedFile.exists).toBe(false);
});

it('re-encodes the result of an interrupted pick', async () => {
  const { uri } = stubLibraryImage(3024, 4032);
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });

  expect(await nativeImagePicker.recoverImages('gallery_photo')).toMatchObject([{ height: 2048 }]);
});

it('clears every cached image except the retained ones', () => {
  const files = [
    createCacheFile('ImagePicker', 'capture.jpg'),
    createCacheFile('ImageManipulator', 'stale.jpg'),
    createCacheFile('ImageManipulator', 'recovered.jpg'),
  ];

  nativeImagePicker.clearCache([{ name: 'recovered.jpg' }]);

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
