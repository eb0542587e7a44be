import { DEFAULT_SPORT } from '@cinque/core';
import { buildResultRequest } from '@cinque/dev/testing/factories/competition';
import { acquireDatabaseLock } from '@cinque/dev/testing/databaseFaults';
import { buildTeamRequest } from '@cinque/dev/testing/factories/teams';
import { buildTournamentRequest } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';
import { buildProductionEnvironment, startProductionProcess } from '@cinque/dev/testing/productionProcess';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { startSmtpServer } from '@cinque/dev/testing/smtpServer';
import {
  collectEvents,
  connectSocket,
  subscribeToRoom,
  waitForDisconnect,
} from '@cinque/dev/testing/sockets';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createProductionDependencies } from '../src/productionDependencies';

const server = await setUpTestServer();
const smtpServer = await startSmtpServer();
const environment = buildProductionEnvironment(server, smtpServer.url);
afterAll(() => smtpServer.close());

async function startProcess() {
  const serverProcess = await startProductionProcess(environment);
  onTestFinished(async () => {
    await serverProcess.stop();
  });
  return serverProcess;
}

async function signUpByMail(url: string) {
  const email = generateEmail();
  await createApiClient(url).post('/auth/email/start', { email });
  const code = smtpServer.receivedMails.find((mail) => mail.to === email)?.text?.match(/\d{6}/)?.[0];
  const { token } = (await createApiClient(url).post('/auth/email/verify', { email, code })).data;
  const api = createApiClient(url, token);
  await api.put('/me/profile', { displayName: 'Marco Rossi', sports: [DEFAULT_SPORT], level: 3 });
  return { token, api };
}

describe('the compiled entry point', () => {
  it('takes a user from sign-in to live standings', async () => {
    const serverProcess = await startProcess();
    const { token, api } = await signUpByMail(serverProcess.url);
    const { id } = (await api.post('/tournaments', await buildTournamentRequest(server))).data;
    await api.post(`/tournaments/${id}/named-teams`, { names: ['Reno', 'Savena'] });
    await api.post(`/tournaments/${id}/draw`);
    await api.post(`/tournaments/${id}/standings/publication`);
    const [fixture] = (await api.get(`/tournaments/${id}/schedule`)).data.fixtures;
    const { socket } = await subscribeToRoom(serverProcess, { token }, { topic: 'standing', id });
    const events = collectEvents(socket, 'standing.updated');

    await api.put(`/fixtures/${fixture.id}/result`, buildResultRequest(fixture, [1, 3]));

    const rows = [
      { teamId: fixture.teamBId, points: 3 },
      { teamId: fixture.teamAId, points: 0 },
    ];
    await expect.poll(() => events).toMatchObject([{ groups: [{ rows }] }]);
  });

  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    const serverProcess = await startProcess();
    const user = await createTestUser(server);
    const shutdownStart = waitForDisconnect(await connectSocket(serverProcess, user));
    const lock = await acquireDatabaseLock(server, 'LOCK TABLE teams IN SHARE MODE');
    const response = createApiClient(serverProcess.url, user.token).post('/teams', buildTeamRequest());
    await lock.waitForBlockedQuery();

    const exitCode = serverProcess.stop('SIGTERM');
    await shutdownStart;
    await lock.release();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('exits with code 1 and the name of a missing variable', async () => {
    await expect(startProductionProcess({ ...environment, ENCRYPTION_KEY: undefined })).rejects.toThrow(
      /code 1: .*ENCRYPTION_KEY: not set/,
    );
  });
});

describe('createProductionDependencies', () => {
  it.each(Object.keys(environment))('requires %s', (name) => {
    expect(() => createProductionDependencies({ ...environment, [name]: '' }, server.logger)).toThrow(
      `${name}: not set`,
    );
  });
});
