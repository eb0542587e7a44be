import { randomUUID } from 'node:crypto';

import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';

const server = await setUpTestServer();

describe('createApp', () => {
  it('answers the health check without a session', async () => {
    expect(await server.api.get('/health')).toMatchObject({ status: 200, data: { status: 'ok' } });
  });

  it('rejects malformed JSON', async () => {
    const response = await server.api.post('/auth/email/start', Buffer.from('{"email":'), {
      headers: { 'Content-Type': 'application/json' },
    });

    expect(response).toMatchObject({ status: 400, data: { code: 'VALIDATION_FAILED' } });
  });

  it('rejects an oversized body', async () => {
    const response = await server.api.post('/auth/email/start', { email: 'a'.repeat(200_000) });

    expect(response).toMatchObject({ status: 413, data: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  it('logs the route pattern, without the URL or the token', async () => {
    const user = await createTestUser(server);
    const logInfo = vi.spyOn(server.context.logger, 'info');

    await user.api.get(`/matches/${randomUUID()}?signature=secret`);

    expect(logInfo).toHaveBeenLastCalledWith('request', {
      method: 'GET',
      route: '/matches/:id',
      status: 404,
      durationMs: expect.any(Number),
      userId: user.id,
    });
  });
});
