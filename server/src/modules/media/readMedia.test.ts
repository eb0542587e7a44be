import { randomUUID } from 'node:crypto';

import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const uploader = await createTestUser(server);
const stranger = await createTestUser(server);

async function createDocumentLink() {
  const key = await createTestMedia(server, uploader, 'document');
  const { data } = await uploader.api.get(`/media/${key}/link`);
  return { key, path: data.url.replace(server.config.PUBLIC_URL, '') };
}

describe('GET /media/:key', () => {
  it('hides an unattached upload from other users', async () => {
    const key = await createTestMedia(server, uploader, 'crest');

    expect(await stranger.api.get(`/media/${key}`)).toMatchObject({
      status: 404,
      data: { code: 'MEDIA_NOT_FOUND' },
    });
  });

  it('serves an attached crest to any user, for their private cache', async () => {
    const crestKey = await createTestMedia(server, uploader, 'crest');
    await createTestTeam(server, { captain: uploader, crestKey });

    const { headers } = await stranger.api.get(`/media/${crestKey}`);

    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringMatching(/^private/),
    });
  });

  it('does not serve a document, even to its uploader', async () => {
    const key = await createTestMedia(server, uploader, 'document');

    expect((await uploader.api.get(`/media/${key}`)).status).toBe(404);
  });

  it('reports an unknown key as missing', async () => {
    expect((await uploader.api.get(`/media/${randomUUID()}`)).status).toBe(404);
  });
});

describe('a media link', () => {
  it('serves the decrypted image without a session', async () => {
    const { path } = await createDocumentLink();

    const { data } = await server.api.get(path, { responseType: 'arraybuffer' });

    expect(await sharp(data).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  });

  it('forbids caching', async () => {
    const { path } = await createDocumentLink();

    expect((await server.api.get(path)).headers['cache-control']).toBe('no-store');
  });

  it('is not issued to a user without read access', async () => {
    const { key } = await createDocumentLink();

    expect((await stranger.api.get(`/media/${key}/link`)).status).toBe(404);
  });

  it.each([
    { seconds: 50, expectedStatus: 200 },
    { seconds: 60, expectedStatus: 403 },
  ])('answers $expectedStatus after $seconds seconds', async ({ seconds, expectedStatus }) => {
    const { path } = await createDocumentLink();
    server.clock.advanceBy({ seconds });

    expect((await server.api.get(path)).status).toBe(expectedStatus);
  });

  it.each([
    ['a later expiry', /expires=\d/, 'expires=9'],
    ['another user', /userId=[^&]+/, `userId=${stranger.id}`],
    ['another signature', /signature=.*/, `signature=${'0'.repeat(64)}`],
    ['a truncated signature', /.$/, ''],
    ['no query', /\?.*/, ''],
  ])('is refused with %s', async (_description, pattern, replacement) => {
    const { path } = await createDocumentLink();

    expect(await server.api.get(path.replace(pattern, replacement))).toMatchObject({
      status: 403,
      data: { code: 'MEDIA_LINK_INVALID' },
    });
  });

  it('is refused for another file', async () => {
    const { key, path } = await createDocumentLink();
    const otherKey = await createTestMedia(server, uploader, 'document');

    expect((await server.api.get(path.replace(key, otherKey))).status).toBe(403);
  });
});
