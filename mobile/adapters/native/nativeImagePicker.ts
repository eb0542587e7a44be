import { IMAGE_ENCODINGS, type ImagePurpose } from '@cinque/core';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePickerAdapter } from '../imagePicker';
import type { LocalImage } from '../localFiles';
import { deleteIfPresent } from './nativeLocalFiles';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
// The output directories of expo-image-picker and expo-image-manipulator.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const nativeImagePicker: ImagePickerAdapter = {
  async requestPermission(source) {
    const { granted } = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return granted;
  },

  async pickImages(source, purpose, selectionLimit) {
    const options: ImagePickerOptions = {
      mediaTypes: 'images',
      allowsEditing: purpose === 'profile_photo' || purpose === 'crest',
      aspect: [1, 1],
    };
    const { assets } = await (source === 'camera'
      ? launchCameraAsync(options)
      : launchImageLibraryAsync({ ...options, allowsMultipleSelection: selectionLimit > 1, selectionLimit }));
    return encodeImages(assets ?? [], purpose);
  },

  async recoverImages(purpose) {
    const result = await getPendingResultAsync();
    if (result !== null && 'code' in result) {
      throw new Error(`pending image pick failed with ${result.code}: ${result.message}`);
    }
    return encodeImages(result?.assets ?? [], purpose);
  },

  clearCache(retainedImages = []) {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .flatMap((directory) => (directory.exists ? directory.list() : []))
      .filter((file) => !retainedImages.some((image) => image.name === file.name))
      .forEach((file) => file.delete());
  },
};

/** Deletes the picker's copies, also when an asset cannot be decoded. */
async function encodeImages(assets: ImagePickerAsset[], purpose: ImagePurpose): Promise<LocalImage[]> {
  try {
    // One image at a time, because each is decoded into memory at full size.
    const images: LocalImage[] = [];
    for (const asset of assets) {
      images.push(await encodeImage(asset.uri, purpose));
    }
    return images;
  } finally {
    assets.forEach((asset) => deleteIfPresent(new File(asset.uri)));
  }
}

/** Always re-encodes, because iOS can return HEIC. */
async function encodeImage(uri: string, purpose: ImagePurpose): Promise<LocalImage> {
  const { format, maxEdgePixels } = IMAGE_ENCODINGS[purpose];
  const isDocument = purpose === 'document';
  const context = ImageManipulator.manipulate(uri);

  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({
    format: SAVE_FORMATS[format],
    compress: JPEG_QUALITY,
    base64: isDocument,
  });
  for (const nativeObject of [context, original, resized]) {
    nativeObject.release();
  }

  const file = new File(saved.uri);
  const image = { name: file.name, mimeType: `image/${format}`, width: saved.width, height: saved.height };
  if (!isDocument) {
    return { ...image, uri: saved.uri };
  }
  // A file would outlive an app that is killed with the form open.
  file.delete();
  return { ...image, uri: `data:${image.mimeType};base64,${saved.base64}` };
}
