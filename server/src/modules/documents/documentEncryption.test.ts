import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { buildDocumentsRequest, fetchImagePath } from '@cinque/dev/testing/factories/documents';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import winston from 'winston';

const server = await setUpTestServer();

/** Returns every row of every table as text, in which a bytea column appears in hexadecimal. */
async function dumpDatabase() {
  const rowTexts: string[] = [];
  for (const { schema, name } of await server.database.introspection.getTables()) {
    const { rows } = await sql<{
      text: string;
    }>`SELECT dumped::text AS text FROM ${sql.id(schema, name)} AS dumped`.execute(server.database);
    rowTexts.push(...rows.map((row) => row.text));
  }
  return rowTexts.join('\n');
}

describe('after a rejected save, a save and a read by an organizer', () => {
  const documentNumber = 'YA7731904';
  const taxCodePayload = 'RSSMRA85T10A56N';
  const logStream = new PassThrough({ highWaterMark: 1_000_000 });
  let image: Buffer;

  beforeAll(async () => {
    const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
      isOfficial: true,
      registeredTeamCount: 1,
    });
    const [{ captain }] = registeredTeams;
    const request = await buildDocumentsRequest(server, captain, {
      documentNumber,
      taxCode: `${taxCodePayload}H`,
    });
    server.logger.clear().add(new winston.transports.Stream({ stream: logStream, level: 'silly' }));

    await captain.api.put('/me/documents', { ...request, taxCode: `${taxCodePayload}X` });
    await captain.api.put('/me/documents', request);
    const { imageKey } = (
      await organizer.api.get(`/tournaments/${tournament.id}/players/${captain.id}/documents`)
    ).data;
    image = (await server.api.get(await fetchImagePath(organizer, imageKey), { responseType: 'arraybuffer' }))
      .data;
  });

  /** Returns the secrets that occur in `content` as plain text, hexadecimal or Base64. */
  function findLeaks(content: Buffer) {
    const secrets = [Buffer.from(documentNumber), Buffer.from(taxCodePayload), image.subarray(0, 48)];
    return secrets
      .flatMap((secret) => [secret, secret.toString('hex'), secret.toString('base64')])
      .filter((encodedSecret) => content.includes(encodedSecret));
  }

  it('a dump of all tables holds no document data', async () => {
    const dump = await dumpDatabase();

    expect(dump).toContain('id_card');
    expect(findLeaks(Buffer.from(dump))).toEqual([]);
  });

  it('the media directory holds no document data', async () => {
    const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
    const files = await Promise.all(
      entries.filter((entry) => entry.isFile()).map((entry) => readFile(join(entry.parentPath, entry.name))),
    );

    expect(files).not.toEqual([]);
    expect(findLeaks(Buffer.concat(files))).toEqual([]);
  });

  it('the log holds no document data', async () => {
    const log: Buffer = logStream.read();

    expect(log.toString()).toContain('/me/documents');
    expect(findLeaks(log)).toEqual([]);
  });
});
