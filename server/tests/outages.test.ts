import { randomUUID } from 'node:crypto';

import { acquireDatabaseLock, dropDatabaseConnections } from '@cinque/dev/testing/databaseFaults';
import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { buildTeamRequest } from '@cinque/dev/testing/factories/teams';
import { createTestUser, createTestUsers, generateEmail } from '@cinque/dev/testing/factories/users';
import { buildProductionEnvironment, startProductionProcess } from '@cinque/dev/testing/productionProcess';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { startSmtpServer } from '@cinque/dev/testing/smtpServer';
import { collectEvents, connectSocket, waitForDisconnect } from '@cinque/dev/testing/sockets';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { reportMailJob } from '../src/modules/safety/reportService';

const RETRY_OPTIONS = { timeout: 25_000, interval: 200 };

const server = await setUpTestServer();
// These tests cause connection errors on purpose.
server.logger.silent = true;
const smtpServer = await startSmtpServer();
const environment = buildProductionEnvironment(server, smtpServer.url);
let serverProcess = await startProductionProcess(environment);
afterAll(() => Promise.all([serverProcess.stop(), smtpServer.close()]));

async function killAndRestartProcess(): Promise<void> {
  await serverProcess.stop('SIGKILL');
  serverProcess = await startProductionProcess(environment);
}

/** Connects a socket to each server. Each returned promise resolves when that server's adapter has reconnected. */
async function observeAdapterRecovery(): Promise<Promise<string>[]> {
  const user = await createTestUser(server);
  return [await connectSocket(server, user), await connectSocket(serverProcess, user)].map(waitForDisconnect);
}

/**
 * Runs `causeFault` while several users keep sending messages and creating teams.
 * Each repeats a failed request with the same key, as the app does.
 */
async function writeDuringFault(causeFault: () => Promise<void>) {
  const { match, players } = await createTestMatch(server, { participantCount: 10 });
  const acknowledgedIds: string[] = [];
  let attemptCount = 0;
  let isWriting = true;

  async function sendWrite(token: string, path: string, body: object): Promise<void> {
    await vi.waitFor(async () => {
      attemptCount += 1;
      const response = await createApiClient(serverProcess.url, token).post(path, body);
      expect(response.status).toBe(201);
      acknowledgedIds.push(response.data.id);
    }, RETRY_OPTIONS);
  }
  const writers = players.map(async ({ token }) => {
    while (isWriting) {
      await sendWrite(token, `/threads/${match.id}/messages`, { clientId: randomUUID(), text: 'Goal!' });
      await sendWrite(token, '/teams', buildTeamRequest());
    }
  });

  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(players.length);
  await causeFault();
  isWriting = false;
  await Promise.all(writers);

  const { rows } = await sql<{ id: string }>`
    SELECT id FROM messages WHERE thread_id = ${match.id} AND text = 'Goal!'
    UNION ALL SELECT id FROM teams WHERE captain_id = ANY(${players.map((player) => player.id)})
  `.execute(server.database);
  return {
    failureCount: attemptCount - acknowledgedIds.length,
    acknowledgedIds: acknowledgedIds.sort(),
    storedIds: rows.map((row) => row.id).sort(),
  };
}

describe('killing a process', () => {
  it('loses and duplicates no write', async () => {
    const { failureCount, acknowledgedIds, storedIds } = await writeDuringFault(killAndRestartProcess);

    expect(failureCount).toBeGreaterThan(0);
    expect(storedIds).toEqual(acknowledgedIds);
  });

  it('makes the clients of other processes reconnect when it restarts', async () => {
    const disconnection = waitForDisconnect(await connectSocket(server, await createTestUser(server)));

    await killAndRestartProcess();

    expect(await disconnection).toBe('transport close');
  });
});

describe('dropping every database connection', () => {
  it('loses and duplicates no write', async () => {
    const recovery = await observeAdapterRecovery();

    const { failureCount, acknowledgedIds, storedIds } = await writeDuringFault(() =>
      dropDatabaseConnections(server),
    );
    await Promise.all(recovery);

    expect(failureCount).toBeGreaterThan(0);
    expect(storedIds).toEqual(acknowledgedIds);
  });

  it('makes clients reconnect, and delivers events between processes again', async () => {
    const { threadId, host, player } = await createTestThread(server);
    const recovery = await observeAdapterRecovery();

    await dropDatabaseConnections(server);

    expect(await Promise.all(recovery)).toEqual(['transport close', 'transport close']);
    const events = collectEvents(await connectSocket(serverProcess, player), 'message.new');
    const message = await sendTestMessage(server, { threadId, sender: host });
    await expect.poll(() => events).toMatchObject([{ id: message.id }]);
  });

  it('does not end a process that is recording the completion of a job', async () => {
    const recovery = await observeAdapterRecovery();
    const handlerLock = await acquireDatabaseLock(server, 'LOCK TABLE content_reports');
    const jobId = await server.context.jobQueue.send(reportMailJob.name, { reportId: randomUUID() });
    await handlerLock.waitForBlockedQuery();
    const completionLock = await acquireDatabaseLock(
      server,
      `SELECT FROM pgboss.job WHERE id = '${jobId}' FOR UPDATE`,
    );
    await handlerLock.release();
    await completionLock.waitForBlockedQuery();

    await completionLock.dropOtherConnections();
    await completionLock.release();
    await Promise.all(recovery);

    expect((await createApiClient(serverProcess.url).get('/health')).status).toBe(200);
  });
});

describe('losing the connection that is publishing an event', () => {
  it('makes the clients of every process reconnect', async () => {
    const { threadId, host } = await createTestThread(server);
    const recovery = await observeAdapterRecovery();
    // The adapter stores an event of more than 8,000 bytes in this table.
    const lock = await acquireDatabaseLock(server, 'LOCK TABLE socket_io_attachments');
    await sendTestMessage(server, { threadId, sender: host, text: '⚽'.repeat(3000) });
    await lock.waitForBlockedQuery();

    await lock.dropBlockedConnections();
    await lock.release();

    expect(await Promise.all(recovery)).toEqual(['transport close', 'transport close']);
  });
});

describe('an SMTP outage', () => {
  it('refuses sign-in only while it lasts', async () => {
    const requestCode = () =>
      createApiClient(serverProcess.url).post('/auth/email/start', { email: generateEmail() });

    smtpServer.setAvailable(false);
    const responseDuringOutage = await requestCode();
    smtpServer.setAvailable(true);

    expect(responseDuringOutage).toMatchObject({ status: 503, data: { code: 'MAIL_UNAVAILABLE' } });
    expect((await requestCode()).status).toBe(204);
  });

  it('delays the mail of a report, which is then sent once', async () => {
    const [reporter, target] = await createTestUsers(server, 2);
    const skipRetryDelay = sql`UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'`;
    const listMails = () => smtpServer.receivedMails.filter((mail) => mail.text?.includes(target.id));
    smtpServer.setAvailable(false);
    await reporter.api.post('/reports', {
      targetType: 'user',
      targetId: target.id,
      reason: 'spam',
      note: '',
    });
    const failedJobs = sql`SELECT FROM pgboss.job WHERE name = ${reportMailJob.name} AND state = 'retry'`;
    await expect.poll(async () => (await failedJobs.execute(server.database)).rows).toHaveLength(1);

    smtpServer.setAvailable(true);
    await skipRetryDelay.execute(server.database);

    await expect.poll(listMails).toHaveLength(1);
  });
});
