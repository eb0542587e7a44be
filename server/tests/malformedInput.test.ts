import { ACCESS_MATRIX, ACCESS_MATRIX_ENVIRONMENT } from '@cinque/dev/testing/accessMatrix/accessMatrix';
import { ROLES } from '@cinque/dev/testing/accessMatrix/accessRows';
import {
  isReadOnlyEndpoint,
  type RequestInput,
  sendRequest,
} from '@cinque/dev/testing/accessMatrix/sendRequest';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { connectSocket } from '@cinque/dev/testing/sockets';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

// Set these variables for a longer search, and raise Vitest's --testTimeout to match.
const SEED = Number(process.env.FUZZ_SEED ?? 5);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 3);

const server = await setUpTestServer(ACCESS_MATRIX_ENVIRONMENT);

const numbers = fc.constantFrom(
  0,
  -1,
  1,
  1.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
);
const ids = fc.constantFrom('00000000-0000-0000-0000-000000000000', 'B7D3A1C2-5F0E-4C8B-9A6D-2E4F6A8C0B1D');
const dates = fc.constantFrom(
  '2030-02-30',
  '2000-01-01',
  '2099-12-31',
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00Z',
  '2099-12-31T23:59:59-23:59',
  `2030-01-01T00:00:00.${'9'.repeat(200)}Z`,
);
const texts = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      '',
      ' ',
      '\0',
      'a\0b',
      'a\ud800',
      '%00',
      '%E0%A4%A',
      "'\\%_:*&|!(",
      '__proto__',
      '⚽',
      'ﷺ'.repeat(40),
      'a'.repeat(5000),
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const otherTypes = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);
const anyValues = fc.oneof(numbers, ids, texts, otherTypes);

/** A value of the valid value's own type is the most likely to pass the schema and reach a query. */
function selectSameTypeValues(validValue: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(validValue)) {
    return fc.oneof(
      fc.constantFrom([], [...validValue, ...validValue]),
      fc.array(anyValues, { maxLength: 2 }),
    );
  }
  if (typeof validValue === 'number') {
    return numbers;
  }
  if (typeof validValue !== 'string') {
    return anyValues;
  }
  if (/^\d{4}-\d\d-/.test(validValue)) {
    return dates;
  }
  return /^[\da-f-]{36}$/.test(validValue) ? ids : texts;
}

interface Field {
  path: string[];
  value: unknown;
}

function listNestedFields(parent: unknown, parentPath: string[] = []): Field[] {
  const entries = typeof parent === 'object' && parent !== null ? Object.entries(parent) : [];
  return entries.flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Lists every value of `input`, and the body and the encoded cursor as wholes. */
function listMutableFields(input: RequestInput): Field[] {
  const cursorFields = [
    { path: ['cursor'], value: input.cursor },
    { path: ['query', 'cursor'], value: '' },
  ];
  return [
    ...listNestedFields(input).filter(({ path }) => path.length > 1),
    ...(input.cursor === undefined ? [] : cursorFields),
    { path: ['body'], value: input.body },
  ];
}

function replaceValue<Parent>(parent: Parent, [key, ...remainingPath]: string[], value: unknown): Parent {
  const child = remainingPath.length === 0 ? value : replaceValue(Object(parent)[key], remainingPath, value);
  return Object.assign(Array.isArray(parent) ? [] : {}, parent, { [key]: child });
}

for (const { endpoint, scenarioName, statuses, buildRequest, discardScenario } of ACCESS_MATRIX) {
  const role = ROLES.findLast((_role, index) => statuses[index] < 400) ?? 'owner';

  it(`${endpoint} never fails on malformed input, for ${scenarioName}`, async () => {
    if (!isReadOnlyEndpoint(endpoint)) {
      onTestFinished(() => discardScenario(server));
    }
    const validRequest = await buildRequest(server, role);

    for (const field of listMutableFields(validRequest.input)) {
      const values = fc.oneof(selectSameTypeValues(field.value), anyValues);
      const property = fc.asyncProperty(values, async (value) => {
        // A request that a rate limit refuses would test nothing.
        await sql`DELETE FROM rate_limits`.execute(server.database);
        const { token, input } = await buildRequest(server, role);

        const { status } = await sendRequest(server, {
          endpoint,
          token,
          input: replaceValue(input, field.path, value),
        });

        expect(status, field.path.join('.')).toBeLessThan(500);
      });
      await fc.assert(property, {
        // A seed per field gives each field different values.
        seed: SEED ^ fc.hash(`${endpoint} ${scenarioName} ${field.path.join('.')}`),
        numRuns: RUNS_PER_FIELD,
        endOnFailure: true,
        unbiased: true,
      });
    }
  });
}

it('refuses a socket handshake with a malformed token', async () => {
  const property = fc.asyncProperty(anyValues, async (token) => {
    await expect(connectSocket(server, { token })).rejects.toMatchObject({
      data: { code: 'UNAUTHENTICATED' },
    });
  });

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});

it('keeps serving a socket after events with a wrong name or argument count', async () => {
  const user = await createTestUser(server);
  const socket = await connectSocket(server, user);
  const eventNames = fc.constantFrom('room.subscribe', 'message.send', 'unknown', 'error', '__proto__', 7);
  const property = fc.asyncProperty(
    eventNames,
    fc.array(anyValues, { maxLength: 3 }),
    async (name, values) => {
      socket.emit(name, ...values);

      expect(await socket.emitWithAck('room.unsubscribe', { topic: 'team', id: user.id })).toMatchObject({
        ok: true,
      });
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});
