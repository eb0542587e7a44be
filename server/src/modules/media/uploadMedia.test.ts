import { MAX_UPLOAD_BYTES } from '@cinque/core';
import { createTestImage, createTestPdf } from '@cinque/dev/testing/factories/media';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const user = await createTestUser(server);
const jpeg = await createTestImage(640, 480).jpeg().toBuffer();
const png = await createTestImage(640, 480).ensureAlpha(0.5).png().toBuffer();
const webp = await createTestImage().webp().toBuffer();
const pdf = await createTestPdf();

function postMedia(purpose: string, content: Buffer, api = user.api) {
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  return api.post('/media', body);
}

async function readMetadata(key: string, variant = 'full') {
  const response = await user.api.get(`/media/${key}`, { params: { variant }, responseType: 'arraybuffer' });
  return sharp(response.data).metadata();
}

describe('POST /media', () => {
  it('accepts a photo before Profile setup', async () => {
    const newUser = await createTestUser(server, { displayName: '' });

    const response = await postMedia('profile_photo', jpeg, newUser.api);

    expect(response).toMatchObject({ status: 201, data: { key: expect.any(String) } });
  });

  it('requires a session', async () => {
    expect((await postMedia('crest', png, server.api)).status).toBe(401);
  });

  it('accepts a file of exactly the size limit', async () => {
    expect((await postMedia('chat_image', Buffer.concat([jpeg], MAX_UPLOAD_BYTES))).status).toBe(201);
  });

  it('rejects a file one byte over the size limit', async () => {
    const response = await postMedia('chat_image', Buffer.concat([jpeg], MAX_UPLOAD_BYTES + 1));

    expect(response).toMatchObject({
      status: 413,
      data: { code: 'FILE_TOO_LARGE', details: { maxMegabytes: 10 } },
    });
  });

  it('rejects a small file whose header declares too many pixels', async () => {
    const oversizedJpeg = Buffer.from(jpeg);
    const heightOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    oversizedJpeg.writeUInt16BE(30_000, heightOffset);
    oversizedJpeg.writeUInt16BE(30_000, heightOffset + 2);

    expect(await postMedia('chat_image', oversizedJpeg)).toMatchObject({
      status: 413,
      data: { code: 'IMAGE_TOO_LARGE' },
    });
  });

  it.each([
    ['an empty file', 'gallery_photo', 'FILE_NOT_IMAGE', Buffer.alloc(0)],
    [
      'an SVG',
      'crest',
      'FILE_NOT_IMAGE',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a WebP', 'gallery_photo', 'FILE_NOT_IMAGE', webp],
    ['a PDF', 'document', 'FILE_NOT_IMAGE', pdf],
    ['a JPEG', 'rulebook', 'FILE_NOT_PDF', jpeg],
    ['a JPEG signature alone', 'gallery_photo', 'FILE_CORRUPT', jpeg.subarray(0, 4)],
    ['a truncated JPEG', 'gallery_photo', 'FILE_CORRUPT', jpeg.subarray(0, -300)],
    ['a truncated PNG', 'gallery_photo', 'FILE_CORRUPT', png.subarray(0, -300)],
    ['a truncated PDF', 'rulebook', 'FILE_CORRUPT', pdf.subarray(0, -100)],
  ])('rejects %s as %s with %s', async (_description, purpose, code, content) => {
    expect(await postMedia(purpose, content)).toMatchObject({ status: 415, data: { code } });
  });

  it('rejects an unknown purpose', async () => {
    expect(await postMedia('wallpaper', jpeg)).toMatchObject({
      status: 400,
      data: { details: { field: 'purpose' } },
    });
  });

  it('rejects a body without a file', async () => {
    expect(await user.api.post('/media', { purpose: 'crest' })).toMatchObject({
      status: 400,
      data: { details: { field: 'file' } },
    });
  });

  it('rejects an unterminated multipart body', async () => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=part' };

    expect((await user.api.post('/media', '--part\r\n', { headers })).status).toBe(400);
  });
});

describe('a stored image', () => {
  it('has its EXIF orientation applied', async () => {
    const { data } = await postMedia(
      'gallery_photo',
      await createTestImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await readMetadata(data.key)).toMatchObject({ width: 40, height: 60 });
  });

  it('has no EXIF data', async () => {
    const { data } = await postMedia(
      'gallery_photo',
      await createTestImage()
        .withExif({ IFD3: { GPSLatitude: '44/1 29/1 0/1' } })
        .jpeg()
        .toBuffer(),
    );

    expect(await readMetadata(data.key)).not.toHaveProperty('exif');
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 540],
  ])('is scaled down in the %s variant to %i pixels', async (variant, width) => {
    const { data } = await postMedia('gallery_photo', await createTestImage(3000, 1500).jpeg().toBuffer());

    expect(await readMetadata(data.key, variant)).toMatchObject({ width, height: width / 2 });
  });

  it('keeps the transparency of a crest', async () => {
    const { data } = await postMedia('crest', png);

    expect(await readMetadata(data.key)).toMatchObject({ format: 'png', hasAlpha: true });
  });
});
