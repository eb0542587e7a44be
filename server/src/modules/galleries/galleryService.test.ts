import { createTestPhoto } from '@cinque/dev/testing/factories/galleries';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const stranger = await createTestUser(server);

/** Creates a match of three players with one photo. */
async function createGallery(visibility = 'public') {
  const {
    match,
    host,
    players: [uploader, player],
  } = await createTestMatch(server, { participantCount: 3, visibility });
  const owner = { ownerType: 'match', ownerId: match.id };
  const key = await createTestPhoto(server, uploader, owner);
  return { owner, key, path: `/matches/${match.id}/photos`, users: { host, uploader, player, stranger } };
}

describe('reading a gallery', () => {
  it.each([
    ['public', 'stranger', 200],
    ['private', 'player', 200],
    ['private', 'stranger', 404],
  ])(
    'of a %s match as a %s answers %i for the list and the file',
    async (visibility, role, expectedStatus) => {
      const { key, path, users } = await createGallery(visibility);

      const responses = await Promise.all([users[role].api.get(path), users[role].api.get(`/media/${key}`)]);

      expect(responses.map((response) => response.status)).toEqual([expectedStatus, expectedStatus]);
    },
  );

  it('continues after the cursor although a photo was added', async () => {
    const { owner, key, path, users } = await createGallery();
    const secondKey = await createTestPhoto(server, users.host, owner);
    const { data: firstPage } = await stranger.api.get(path, { params: { limit: 1 } });
    await createTestPhoto(server, users.host, owner);

    const { data: secondPage } = await stranger.api.get(path, { params: { cursor: firstPage.nextCursor } });

    expect([...firstPage.items, ...secondPage.items].map((photo) => photo.key)).toEqual([secondKey, key]);
  });

  it('omits the photos of a blocked user', async () => {
    const { path, users } = await createGallery();

    await users.player.api.put(`/me/blocks/${users.uploader.id}`);

    expect((await users.player.api.get(path)).data.items).toEqual([]);
  });
});

describe('adding a photo to a match', () => {
  it('rejects a user who does not play', async () => {
    const { path } = await createGallery();

    const response = await stranger.api.post(path, {
      key: await createTestMedia(server, stranger, 'gallery_photo'),
    });

    expect(response).toMatchObject({ status: 403, data: { code: 'GALLERY_PARTICIPANTS_ONLY' } });
  });

  it("rejects a document's key", async () => {
    const {
      path,
      users: { host },
    } = await createGallery();

    const response = await host.api.post(path, { key: await createTestMedia(server, host, 'document') });

    expect(response).toMatchObject({ status: 409, data: { code: 'MEDIA_NOT_ATTACHABLE' } });
  });

  it('succeeds when repeated', async () => {
    const { key, path, users } = await createGallery();

    expect((await users.uploader.api.post(path, { key })).status).toBe(204);
  });

  it('emits gallery.changed to the room of the match', async () => {
    const { owner, users } = await createGallery();
    const { socket } = await subscribeToRoom(server, users.player, { topic: 'match', id: owner.ownerId });
    const events = collectEvents(socket, 'gallery.changed');

    await createTestPhoto(server, users.host, owner);

    await expect.poll(() => events).toContainEqual(owner);
  });
});

describe('deleting a photo of a match', () => {
  it.each([
    ['uploader', 204],
    ['host', 204],
    ['player', 403],
    ['stranger', 403],
  ])('as the %s answers %i', async (role, expectedStatus) => {
    const { key, users } = await createGallery();

    expect((await users[role].api.delete(`/photos/${key}`)).status).toBe(expectedStatus);
  });

  it('stops serving the file', async () => {
    const { key, users } = await createGallery();

    await users.host.api.delete(`/photos/${key}`);

    expect((await users.uploader.api.get(`/media/${key}`)).status).toBe(404);
  });
});

describe('the gallery of a tournament', async () => {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    registeredTeamCount: 1,
    visibility: 'private',
  });
  const { captain: pendingCaptain } = await createTestRegistration(server, tournament);
  const {
    captain,
    members: [squadPlayer],
  } = registeredTeams[0];
  const users = { organizer, captain, squadPlayer, pendingCaptain, stranger };

  it.each([
    ['organizer', 204],
    ['squadPlayer', 204],
    ['pendingCaptain', 403],
    ['stranger', 404],
  ])('answers an upload by the %s with %i', async (role, expectedStatus) => {
    const key = await createTestMedia(server, users[role], 'gallery_photo');

    expect((await users[role].api.post(`/tournaments/${tournament.id}/photos`, { key })).status).toBe(
      expectedStatus,
    );
  });

  it.each([
    ['organizer', 204],
    ['captain', 403],
  ])("answers the %s's deletion of a player's photo with %i", async (role, expectedStatus) => {
    const key = await createTestPhoto(server, squadPlayer, {
      ownerType: 'tournament',
      ownerId: tournament.id,
    });

    expect((await users[role].api.delete(`/photos/${key}`)).status).toBe(expectedStatus);
  });
});
