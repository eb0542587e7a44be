import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { connectSocket } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('sessions', () => {
  it('rejects a request without a token', async () => {
    expect(await server.api.get('/me')).toMatchObject({ status: 401, data: { code: 'UNAUTHENTICATED' } });
  });

  it('rejects a socket handshake with an unknown token', async () => {
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toMatchObject({
      data: { code: 'UNAUTHENTICATED' },
    });
  });

  it('revokes the token at sign-out', async () => {
    const user = await createTestUser(server);

    await user.api.delete('/auth/session');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('disconnects the sockets of the session at sign-out', async () => {
    const user = await createTestUser(server);
    const socket = await connectSocket(server, user);

    await user.api.delete('/auth/session');

    await expect.poll(() => socket.connected).toBe(false);
  });
});
