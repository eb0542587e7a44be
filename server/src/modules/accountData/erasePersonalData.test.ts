import { readdir } from 'node:fs/promises';

import { listTablesContaining } from '@cinque/dev/testing/databaseScans';
import { sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createUserWithHistory } from '@cinque/dev/testing/factories/userHistory';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { mediaFileDeletionJob } from '../media/mediaFiles';
import { getUserRow } from '../users/userQueries';

// The socket adapter stores an event of more than 8000 bytes in a table.
const OVERSIZED_EVENT_TEXT = '⚽'.repeat(3000);

const server = await setUpTestServer();
const { user, opponent, pastMatch, pastTournamentId } = await createUserWithHistory(server);
const { data: accountExport } = await user.api.get('/me/export');

async function archiveQueuedJobs() {
  await sql`UPDATE pgboss.job SET state = 'completed', completed_on = now() - interval '1 day'`.execute(
    server.database,
  );
  await server.context.jobQueue.archive();
}

async function listUploadedFiles() {
  const paths = await readdir(server.mediaDirectory, { recursive: true });
  return paths.filter((path) => accountExport.files.some(({ key }) => path.includes(key)));
}

async function fetchAsOpponent(path: string) {
  return (await opponent.api.get(path)).data;
}

await archiveQueuedJobs();
await opponent.api.delete(`/me/blocks/${user.id}`);
await sendTestMessage(server, { threadId: pastMatch.id, sender: user, text: OVERSIZED_EVENT_TEXT });
await vi.waitUntil(
  async () => (await sql`SELECT FROM socket_io_attachments`.execute(server.database)).rows.length,
  10_000,
);
const before = {
  tablesWithName: await listTablesContaining(server.database, user.displayName),
  files: await listUploadedFiles(),
  schedule: await fetchAsOpponent(`/tournaments/${pastTournamentId}/schedule`),
};
await user.api.delete('/me');
await runQueuedJobs(server, mediaFileDeletionJob);

describe('the scan before the deletion', () => {
  it('finds the name in text, JSON and byte columns of both schemas', () => {
    expect(before.tablesWithName).toEqual(
      expect.arrayContaining([
        'pgboss.archive',
        'pgboss.job',
        'public.content_reports',
        'public.ratings',
        'public.socket_io_attachments',
        'public.tournaments',
        'public.users',
        'public.venues',
      ]),
    );
  });
});

describe('the deletion of a user who used every feature', () => {
  it.each([
    ['email', user.email],
    ['name', user.displayName],
    ['Apple subject', accountExport.socialIdentities[0].subject],
  ])('leaves the %s in no table', async (_description, text) => {
    expect(await listTablesContaining(server.database, text)).toEqual([]);
  });

  it('erases the uploads of every purpose from the media directory', async () => {
    // Four images with a thumbnail each, a document and a rulebook.
    expect(before.files).toHaveLength(10);
    expect(await listUploadedFiles()).toEqual([]);
  });

  it('leaves an empty tombstone', async () => {
    expect(await getUserRow(server.database, user.id)).toMatchObject({
      email: null,
      displayName: '',
      photoKey: null,
      homeCityId: null,
      sports: [],
      ratingCount: 0,
    });
  });

  it('keeps the reputation of a player whom they rated', async () => {
    expect(await fetchAsOpponent('/me')).toMatchObject({ ratingCount: 1, reputation: (5 + 15) / 6 });
  });

  it('keeps the score and line-up of a past match', async () => {
    expect(await fetchAsOpponent(`/matches/${pastMatch.id}`)).toMatchObject({
      status: 'finished',
      scoreA: pastMatch.scoreA,
      scoreB: pastMatch.scoreB,
      participants: [{ user: { displayName: '' } }, { user: { id: opponent.id } }],
    });
  });

  it('keeps the results of a past tournament', async () => {
    expect(before.schedule.fixtures).toHaveLength(1);
    expect((await fetchAsOpponent(`/tournaments/${pastTournamentId}/schedule`)).fixtures).toEqual(
      before.schedule.fixtures,
    );
  });

  it('keeps the text of a message, without its sender or image', async () => {
    const { messages } = await fetchAsOpponent(`/threads/${pastMatch.id}/messages`);

    expect(messages.find(({ text }) => text === 'Who has the ball?')).toMatchObject({
      sender: { displayName: '', photoKey: null },
      image: null,
    });
  });
});
