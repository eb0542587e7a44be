import { buildDocumentsRequest, createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, type TestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('/me/documents', () => {
  it('returns the saved values with the tax code normalized', async () => {
    const user = await createTestUser(server);
    const request = await buildDocumentsRequest(server, user, { taxCode: ' rss mra 85t10 a562s' });

    await user.api.put('/me/documents', request);

    expect((await user.api.get('/me/documents')).data.documents).toMatchObject({
      ...request,
      taxCode: 'RSSMRA85T10A562S',
    });
  });

  it('forbids caching the reply', async () => {
    const user = await createTestUser(server);

    expect((await user.api.get('/me/documents')).headers['cache-control']).toBe('no-store');
  });

  it('rejects an Italian tax code with a wrong check letter', async () => {
    const user = await createTestUser(server);

    const response = await user.api.put(
      '/me/documents',
      await buildDocumentsRequest(server, user, { taxCode: 'RSSMRA85T10A562X' }),
    );

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'taxCode' } } });
  });

  it('rejects an image that was uploaded for another purpose', async () => {
    const user = await createTestUser(server);
    const imageKey = await createTestMedia(server, user, 'gallery_photo');

    const response = await user.api.put(
      '/me/documents',
      await buildDocumentsRequest(server, user, { imageKey }),
    );

    expect(response.data.code).toBe('MEDIA_NOT_ATTACHABLE');
  });

  it('accepts a concurrent repeat of the first save', async () => {
    const user = await createTestUser(server);
    const request = await buildDocumentsRequest(server, user);

    const responses = await Promise.all([
      user.api.put('/me/documents', request),
      user.api.put('/me/documents', request),
    ]);

    expect(responses.map((response) => response.status)).toEqual([204, 204]);
  });

  it('keeps the documents when their image is replaced', async () => {
    const user = await createTestUser(server);
    await createTestDocuments(server, user);

    const { imageKey } = await createTestDocuments(server, user);

    expect((await user.api.get('/me/documents')).data.documents).toMatchObject({ imageKey });
  });

  it.each([
    ['replaced', (user: TestUser) => createTestDocuments(server, user)],
    ['deleted', (user: TestUser) => user.api.delete('/me/documents')],
  ])('deletes the image of %s documents', async (_description, discardDocuments) => {
    const user = await createTestUser(server);
    const { imageKey } = await createTestDocuments(server, user);

    await discardDocuments(user);

    expect((await user.api.get(`/media/${imageKey}/link`)).status).toBe(404);
  });
});

describe('a document image', async () => {
  const { tournament, organizer: owner } = await createTestTournament(server);
  const { imageKey } = await createTestDocuments(server, owner);

  it.each([
    ['gallery', (key: string) => owner.api.post(`/tournaments/${tournament.id}/photos`, { key })],
    [
      'profile',
      (key: string) =>
        owner.api.put('/me/profile', { displayName: 'Anna', sports: owner.sports, level: 3, photoKey: key }),
    ],
  ])('cannot be attached as a %s photo', async (_description, attachPhoto) => {
    const unattachedKey = await createTestMedia(server, owner, 'document');

    const responses = [await attachPhoto(imageKey), await attachPhoto(unattachedKey)];

    expect(responses.map((response) => response.data.code)).toEqual([
      'MEDIA_NOT_ATTACHABLE',
      'MEDIA_NOT_ATTACHABLE',
    ]);
  });
});
