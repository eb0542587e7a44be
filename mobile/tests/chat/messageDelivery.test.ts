import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { waitFor } from '@testing-library/react-native';

import { nativeAdapters } from '../../adapters/native';
import { createSessionServices } from '../../services/sessionServices';
import { createSocket } from '../../services/socket';
import { createTeamThread } from '../support/chat';

const MESSAGE_COUNT = 200;
const DROPPED_REPLY_INTERVAL = 7;
// A Socket.IO acknowledgement, or the status line of the REST fallback.
const SEND_REPLY_PATTERN = /"ok":true|^HTTP\/1\.1 201/;

/** Forwards to the test server, but replaces every seventh reply to a send with the loss of all connections. */
async function startLossyProxy() {
  const { hostname, port } = new URL(process.env.TEST_API_URL);
  const connections = [];
  const closeConnections = () => connections.splice(0).forEach((connection) => connection.destroy());
  let replyCount = 0;

  const proxy = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    connections.push(client.on('error', closeConnections), upstream.on('error', closeConnections));
    client.setNoDelay().pipe(upstream.setNoDelay());
    upstream.on('data', (chunk) => {
      if (SEND_REPLY_PATTERN.test(chunk.toString()) && ++replyCount % DROPPED_REPLY_INTERVAL === 0) {
        closeConnections();
      } else {
        client.write(chunk);
      }
    });
  });
  await once(proxy.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${proxy.address().port}`,
    getDroppedReplyCount: () => Math.floor(replyCount / DROPPED_REPLY_INTERVAL),
    close() {
      closeConnections();
      proxy.close();
    },
  };
}

it('delivers 200 messages once each and in order, across disconnects and lost acknowledgements', async () => {
  const { threadId, session } = await createTeamThread();
  const receivedTexts = [];
  const observer = createSocket(process.env.TEST_API_URL, session.token, jest.fn());
  observer.on('message.new', ({ text }) => receivedTexts.push(text));
  await new Promise((resolve) => observer.once('connect', resolve).connect());

  const proxy = await startLossyProxy();
  const { outbox, socket } = createSessionServices(
    { ...session, adapters: nativeAdapters, apiUrl: proxy.url },
    jest.fn(),
  );
  socket.connect().io.reconnectionDelay(20);
  await outbox.start();
  const sentTexts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index + 1}`);

  try {
    for (const text of sentTexts) {
      const clientId = randomUUID();
      outbox.addEntry({ kind: 'message', key: clientId, payload: { threadId, clientId, text, image: null } });
    }
    await waitFor(() => expect(outbox.store.getState().entries.length).toBe(0), { timeout: 100_000 });

    await waitFor(() => expect(receivedTexts).toEqual(sentTexts));
    expect(proxy.getDroppedReplyCount()).toBeGreaterThanOrEqual(30);
  } finally {
    outbox.stop();
    socket.disconnect();
    observer.disconnect();
    proxy.close();
  }
});
