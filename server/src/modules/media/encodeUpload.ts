import { IMAGE_ENCODINGS, type ImagePurpose, type MediaPurpose } from '@cinque/core';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../apiError';

const MAX_INPUT_MEGAPIXELS = 64;
const JPEG_QUALITY = 82;

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PDF_SIGNATURE = Buffer.from('%PDF-');
const PDF_END_MARKER = '%%EOF';
// PDF readers accept this many bytes after the end marker.
const PDF_TRAILER_BYTES = 1024;

interface EncodedUpload {
  contentType: string;
  content: Buffer;
  thumbnail: Buffer | null;
  width: number;
  height: number;
}

/** Validates `upload` by its content, ignoring its declared type, and returns what is to be stored. */
export async function encodeUpload(purpose: MediaPurpose, upload: Buffer): Promise<EncodedUpload> {
  if (purpose === 'rulebook') {
    assertCompletePdf(upload);
    return { contentType: 'application/pdf', content: upload, thumbnail: null, width: 0, height: 0 };
  }
  await assertAcceptedImage(upload);
  return encodeImage(purpose, upload).catch(rejectCorruptImage);
}

function assertCompletePdf(upload: Buffer): void {
  if (!hasSignature(upload, PDF_SIGNATURE)) {
    throw new ApiError(415, 'FILE_NOT_PDF', 'file content is not a PDF');
  }
  if (!upload.subarray(-PDF_TRAILER_BYTES).includes(PDF_END_MARKER)) {
    throw new ApiError(415, 'FILE_CORRUPT', `PDF does not end with ${PDF_END_MARKER}`);
  }
}

async function assertAcceptedImage(upload: Buffer): Promise<void> {
  // Checking the signature first keeps other formats, such as SVG, away from sharp's decoders.
  if (!hasSignature(upload, JPEG_SIGNATURE) && !hasSignature(upload, PNG_SIGNATURE)) {
    throw new ApiError(415, 'FILE_NOT_IMAGE', 'file content is neither JPEG nor PNG');
  }
  // Reading the header decodes no pixels, so it needs no limit.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectCorruptImage);
  if (width * height > MAX_INPUT_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      413,
      'IMAGE_TOO_LARGE',
      `image of ${width}x${height} exceeds ${MAX_INPUT_MEGAPIXELS} megapixels`,
      {
        maxMegapixels: MAX_INPUT_MEGAPIXELS,
      },
    );
  }
}

async function encodeImage(purpose: ImagePurpose, upload: Buffer): Promise<EncodedUpload> {
  const { format, maxEdgePixels, thumbnailEdgePixels } = IMAGE_ENCODINGS[purpose];

  // sharp writes no metadata, so the EXIF orientation is applied to the pixels.
  function resizeImage(edgePixels: number): Sharp {
    // The default, `warning`, rejects the intact JPEGs of some phone cameras.
    const image = sharp(upload, { failOn: 'error' })
      .autoOrient()
      .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
    return format === 'png'
      ? image.png()
      : image.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY });
  }

  const { data, info } = await resizeImage(maxEdgePixels).toBuffer({ resolveWithObject: true });
  return {
    contentType: `image/${format}`,
    content: data,
    thumbnail: thumbnailEdgePixels === null ? null : await resizeImage(thumbnailEdgePixels).toBuffer(),
    width: info.width,
    height: info.height,
  };
}

function hasSignature(content: Buffer, signature: Buffer): boolean {
  return content.subarray(0, signature.length).equals(signature);
}

function rejectCorruptImage(cause: unknown): never {
  throw new ApiError(415, 'FILE_CORRUPT', `image cannot be decoded: ${String(cause)}`);
}
