import { IMAGE_ENCODINGS, type ImagePurpose } from '@cinque/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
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

    // One image at a time, because each is decoded into memory at full size.
    const images: LocalImage[] = [];
    for (const asset of assets ?? []) {
      images.push(await encodeImage(asset.uri, purpose));
    }
    return images;
  },
};

/** Always re-encodes, because iOS can return HEIC. Deletes the picker's copy at `uri`. */
async function encodeImage(uri: string, purpose: ImagePurpose): Promise<LocalImage> {
  const { format, maxEdgePixels } = IMAGE_ENCODINGS[purpose];
  const context = ImageManipulator.manipulate(uri);

  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });

  for (const nativeObject of [context, original, resized]) {
    nativeObject.release();
  }
  deleteIfPresent(new File(uri));
  return {
    uri: saved.uri,
    name: new File(saved.uri).name,
    mimeType: `image/${format}`,
    width: saved.width,
    height: saved.height,
  };
}
