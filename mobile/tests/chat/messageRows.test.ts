import { buildMessageRows } from '../../components/chat/messageRows';
import { findLinks } from '../../utils/links';

function buildMessage(sequence, senderId, localTime) {
  return {
    id: `id-${sequence}`,
    clientId: `client-${sequence}`,
    sequence,
    sender: { id: senderId },
    event: null,
    createdAt: `2030-03-${localTime}`,
  };
}

function buildRows(messages, unsentEntries = []) {
  return buildMessageRows({ messages, unsentEntries, userId: 'me', lastReadSequence: null });
}

describe('buildMessageRows', () => {
  it.each([
    ['the same sender within 5 minutes', 'sara', '01T23:54', false],
    ['the same sender after 5 minutes', 'sara', '01T23:55', true],
    ['another sender', 'luca', '01T23:51', true],
  ])(
    'decides whether a message from %s starts a group',
    (_description, senderId, localTime, isFirstOfGroup) => {
      const [row] = buildRows([buildMessage(2, senderId, localTime), buildMessage(1, 'sara', '01T23:50')]);

      expect(row).toMatchObject({ isFirstOfGroup, isFirstOfDay: false });
    },
  );

  it('starts a day and a group at midnight', () => {
    const [row] = buildRows([buildMessage(2, 'sara', '02T00:00'), buildMessage(1, 'sara', '01T23:59')]);

    expect(row).toMatchObject({ isFirstOfGroup: true, isFirstOfDay: true });
  });

  it('shows one row for a message that arrived before its acknowledgement', () => {
    const message = buildMessage(1, 'me', '01T20:00');

    const rows = buildRows(
      [message],
      [{ key: 'client-1', payload: { clientId: 'client-1' }, refusal: null }],
    );

    expect(rows).toMatchObject([{ item: message }]);
  });
});

describe('findLinks', () => {
  it.each([
    ['Book at example.com/pitch?id=2.', ['https://example.com/pitch?id=2']],
    ['Https://example.com (or anna@example.com)', ['https://example.com', 'mailto:anna@example.com']],
    ['We won 6.4 at 20.30', []],
    ['file:///data/photo.jpg ftp://example.com', []],
  ])('finds the links of %j', (text, expectedHrefs) => {
    expect(findLinks(text).map(({ href }) => href)).toEqual(expectedHrefs);
  });
});
