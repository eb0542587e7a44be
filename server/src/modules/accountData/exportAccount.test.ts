import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { createUserWithHistory } from '@cinque/dev/testing/factories/userHistory';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addDays } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const history = await createUserWithHistory(server);
const historyResponse = await history.user.api.get('/me/export');

async function createRaterAndRatee() {
  const { match, host, players } = await createFinishedMatch(server);
  const [rater, ratee] = players;
  await ratePlayers(rater, match, [ratee, host], { stars: 2, comment: 'Pass the ball' });
  return { rater, ratee };
}

describe('GET /me/export', () => {
  it('holds the profile with its email and home city', () => {
    expect(historyResponse.data.profile).toMatchObject({
      email: history.user.email,
      homeCity: { name: 'Bologna' },
    });
  });

  it('holds payments', () => {
    expect(historyResponse.data.matches[0]).toMatchObject({ id: history.pastMatch.id, paidCents: 3000 });
  });

  it('holds a weekly series with its guests', () => {
    expect(historyResponse.data.hostedMatches.at(-1)).toMatchObject({
      repeatsWeekly: true,
      guestNames: ['Pietro'],
    });
  });

  it('holds no credential', () => {
    expect(JSON.stringify(historyResponse.data)).not.toMatch(/"\w*(token|hash|nonce|encrypted)\w*":/i);
  });

  it('holds no email of another user', () => {
    expect(JSON.stringify(historyResponse.data).match(/[\w.]+@[\w.]+/g)).toEqual([history.user.email]);
  });

  it('forbids caching', () => {
    expect(historyResponse.headers['cache-control']).toBe('no-store');
  });

  it('decrypts the document details', () => {
    expect(historyResponse.data.documents).toMatchObject({
      documentNumber: 'CA48213KX',
      taxCode: 'RSSMRA85T10A562S',
    });
  });

  it('embeds the decrypted document photo', async () => {
    const user = await createTestUser(server);
    await createTestDocuments(server, user);

    const { data } = await user.api.get('/me/export');

    const image = sharp(Buffer.from(data.documentPhoto.replace('data:image/jpeg;base64,', ''), 'base64'));
    expect(await image.metadata()).toMatchObject({ width: 64, height: 48 });
  });

  it('does not identify a rater', async () => {
    const { rater, ratee } = await createRaterAndRatee();
    server.clock.advanceBy({ days: 8 });

    const { data } = await ratee.api.get('/me/export');

    expect(data.ratingsReceived).toEqual([{ stars: 2, comment: 'Pass the ball' }]);
    expect(JSON.stringify(data)).not.toContain(rater.id);
  });

  it('withholds a received comment while its rating window is open', async () => {
    const { ratee } = await createRaterAndRatee();

    expect((await ratee.api.get('/me/export')).data.ratingsReceived).toEqual([{ stars: 2, comment: null }]);
  });

  it('holds only the session of an account without a profile', async () => {
    const user = await createTestUser(server, { displayName: '' });

    const { data } = await user.api.get('/me/export');

    expect(Object.keys(data).filter((name) => Array.isArray(data[name]) && data[name].length > 0)).toEqual([
      'sessions',
    ]);
  });

  it('rejects the eleventh export in an hour', async () => {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: 10 }, () => user.api.get('/me/export')));

    expect((await user.api.get('/me/export')).data.code).toBe('RATE_LIMITED');
  });
});

describe('a file in the export', () => {
  function findFile(purpose: string) {
    return historyResponse.data.files.find((file) => file.purpose === purpose);
  }

  function downloadFile({ download }) {
    return server.api.get(download.url.replace(server.config.PUBLIC_URL, ''), {
      responseType: 'arraybuffer',
    });
  }

  it.each(['chat_image', 'crest', 'gallery_photo', 'rulebook'])(
    'can be downloaded if it is a %s',
    async (purpose) => {
      const file = findFile(purpose);

      expect((await downloadFile(file)).data).toHaveLength(file.byteCount);
    },
  );

  it.each([
    { days: 6, expectedStatus: 200 },
    { days: 8, expectedStatus: 403 },
  ])('answers $expectedStatus after $days days', async ({ days, expectedStatus }) => {
    server.clock.setTime(addDays(historyResponse.data.exportedAt, days));

    expect((await downloadFile(findFile('gallery_photo'))).status).toBe(expectedStatus);
  });

  it('has no link if it is a document', () => {
    expect(findFile('document').download).toBeNull();
  });
});
