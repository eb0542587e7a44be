import { randomUUID } from 'node:crypto';

import { createOutbox } from '../../services/outbox';
import { RequestError } from '../../services/requestError';

const networkError = new RequestError(null, 'NETWORK_ERROR');

async function startOutbox(sendEntry, userId = randomUUID()) {
  const outbox = createOutbox(userId, sendEntry);
  await outbox.start();
  return outbox;
}

function buildEntry(key, payload = key) {
  return { kind: 'message', key, payload };
}

function listSentPayloads(sendEntry) {
  return sendEntry.mock.calls.map(([entry]) => entry.payload);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries the first entry before it sends the second', async () => {
  const sendEntry = jest.fn().mockRejectedValueOnce(networkError).mockResolvedValue();
  const outbox = await startOutbox(sendEntry);

  outbox.addEntry(buildEntry('first'));
  outbox.addEntry(buildEntry('second'));
  await jest.runAllTimersAsync();

  expect(listSentPayloads(sendEntry)).toEqual(['first', 'first', 'second']);
});

it('keeps a refused entry with its reason, and sends the next', async () => {
  const sendEntry = jest.fn().mockRejectedValueOnce(new RequestError(403, 'FORBIDDEN')).mockResolvedValue();
  const outbox = await startOutbox(sendEntry);

  outbox.addEntry(buildEntry('refused'));
  outbox.addEntry(buildEntry('accepted'));
  await jest.runAllTimersAsync();

  expect(outbox.store.getState().entries).toMatchObject([{ key: 'refused', refusal: { code: 'FORBIDDEN' } }]);
});

it('retries an entry after a rate limit', async () => {
  const sendEntry = jest
    .fn()
    .mockRejectedValueOnce(new RequestError(429, 'RATE_LIMITED'))
    .mockResolvedValue();
  const outbox = await startOutbox(sendEntry);

  outbox.addEntry(buildEntry('limited'));
  await jest.runAllTimersAsync();

  expect(listSentPayloads(sendEntry)).toEqual(['limited', 'limited']);
});

it('restores an entry whose refusal has a code that this build lacks', async () => {
  const userId = randomUUID();
  const outbox = await startOutbox(
    jest.fn().mockRejectedValue(new RequestError(409, 'REMOVED_CODE')),
    userId,
  );
  outbox.addEntry(buildEntry('refused'));
  await jest.runAllTimersAsync();

  const restoredOutbox = await startOutbox(jest.fn(), userId);

  expect(restoredOutbox.store.getState().entries).toMatchObject([{ key: 'refused' }]);
});

it('sends an entry that replaced one in flight', async () => {
  const sendEntry = jest.fn().mockResolvedValue();
  const outbox = await startOutbox(sendEntry);

  outbox.addEntry(buildEntry('fixture', '1-0'));
  outbox.addEntry(buildEntry('fixture', '2-0'));
  outbox.addEntry(buildEntry('fixture', '3-0'));
  await jest.runAllTimersAsync();

  expect(listSentPayloads(sendEntry)).toEqual(['1-0', '3-0']);
});

it.each([
  { account: 'the same', isSameUser: true, expectedPayloads: ['unsent'] },
  { account: 'another', isSameUser: false, expectedPayloads: [] },
])(
  'sends $expectedPayloads after a restart with $account account',
  async ({ isSameUser, expectedPayloads }) => {
    const userId = randomUUID();
    const outbox = await startOutbox(jest.fn().mockRejectedValue(networkError), userId);
    outbox.addEntry(buildEntry('unsent'));
    outbox.stop();
    const sendEntry = jest.fn().mockResolvedValue();

    await startOutbox(sendEntry, isSameUser ? userId : randomUUID());

    expect(listSentPayloads(sendEntry)).toEqual(expectedPayloads);
  },
);
