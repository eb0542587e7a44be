import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { buildTeamRequest } from '@cinque/dev/testing/factories/teams';
import { createTestUser, type TestUser } from '@cinque/dev/testing/factories/users';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { runInTransaction } from '../../database/transaction';
import { deleteMedia, unattachedMediaCleanupJob } from './mediaAttachment';
import { mediaFileDeletionJob } from './mediaFiles';

const server = await setUpTestServer();

function savePhoto(user: TestUser, photoKey: string | null | undefined) {
  return user.api.put('/me/profile', {
    displayName: 'Anna Verdi',
    sports: user.sports,
    level: user.level,
    photoKey,
  });
}

async function createUserWithPhoto() {
  const user = await createTestUser(server);
  const key = await createTestMedia(server, user, 'profile_photo');
  await savePhoto(user, key);
  return { user, key };
}

/** Runs the queued deletions, then returns the paths of the files of `key`. */
async function listRemainingFiles(key: string) {
  await runQueuedJobs(server, mediaFileDeletionJob);
  const paths = await readdir(server.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes(key)).map((path) => join(server.mediaDirectory, path));
}

describe('attaching a key', () => {
  it('sets the photo in Profile setup', async () => {
    const user = await createTestUser(server, { displayName: '' });
    const photoKey = await createTestMedia(server, user, 'profile_photo');

    expect((await savePhoto(user, photoKey)).data).toMatchObject({ photoKey, hasProfile: true });
  });

  it("rejects another user's upload", async () => {
    const key = await createTestMedia(server, await createTestUser(server), 'profile_photo');

    expect(await savePhoto(await createTestUser(server), key)).toMatchObject({
      status: 409,
      data: { code: 'MEDIA_NOT_ATTACHABLE' },
    });
  });

  it('rejects a document as a photo', async () => {
    const user = await createTestUser(server);

    expect((await savePhoto(user, await createTestMedia(server, user, 'document'))).status).toBe(409);
  });

  it('succeeds for only one of two concurrent records', async () => {
    const user = await createTestUser(server);
    const crestKey = await createTestMedia(server, user, 'crest');

    const responses = await Promise.all(
      [1, 2].map(() => user.api.post('/teams', buildTeamRequest({ crestKey }))),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('accepts the current key again', async () => {
    const { user, key } = await createUserWithPhoto();

    expect((await savePhoto(user, key)).data.photoKey).toBe(key);
  });

  it('keeps the photo when photoKey is omitted', async () => {
    const { user, key } = await createUserWithPhoto();

    expect((await savePhoto(user, undefined)).data.photoKey).toBe(key);
  });
});

describe('stored files', () => {
  it('are deleted when the photo is replaced', async () => {
    const { user, key } = await createUserWithPhoto();

    await savePhoto(user, await createTestMedia(server, user, 'profile_photo'));

    expect(await listRemainingFiles(key)).toEqual([]);
  });

  it('are deleted when the photo is removed', async () => {
    const { user, key } = await createUserWithPhoto();

    await savePhoto(user, null);

    expect(await listRemainingFiles(key)).toEqual([]);
  });

  it('remain when the deleting transaction rolls back', async () => {
    const { key } = await createUserWithPhoto();

    const deletion = runInTransaction(server.context, async (transaction) => {
      await deleteMedia(transaction, [key]);
      throw new Error('rollback');
    });

    await expect(deletion).rejects.toThrow('rollback');
    expect(await listRemainingFiles(key)).toHaveLength(2);
  });

  it('hold a document as one file that is not an image', async () => {
    const key = await createTestMedia(server, await createTestUser(server), 'document');

    const paths = await listRemainingFiles(key);

    expect(paths).toHaveLength(1);
    await expect(sharp(paths[0]).metadata()).rejects.toThrow();
  });
});

describe('unattachedMediaCleanupJob', () => {
  it.each([
    { hours: 23, fileCount: 2 },
    { hours: 25, fileCount: 0 },
  ])(
    'leaves $fileCount files of an upload that is unattached for $hours hours',
    async ({ hours, fileCount }) => {
      const key = await createTestMedia(server, await createTestUser(server), 'crest');
      server.clock.advanceBy({ hours });

      await unattachedMediaCleanupJob.run(server.context);

      expect(await listRemainingFiles(key)).toHaveLength(fileCount);
    },
  );

  it('keeps an attached upload', async () => {
    const { key } = await createUserWithPhoto();
    server.clock.advanceBy({ hours: 25 });

    await unattachedMediaCleanupJob.run(server.context);

    expect(await listRemainingFiles(key)).toHaveLength(2);
  });
});
