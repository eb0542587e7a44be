import { readFile } from 'node:fs/promises';

import { parseDatabaseUrl } from '../config';
import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { ENCLOSING_CITY_RADIUS_KM } from '../modules/cities/enclosingCity';
import { importPitches } from '../modules/pitches/importPitches';
import { loadBundledPlaces } from '../modules/pitches/loadBundledPlaces';
import { parsePitchFile } from '../modules/pitches/pitchFile';

async function importPitchFile([filePath, ...extraArguments]: string[]): Promise<void> {
  if (filePath === undefined || extraArguments.length > 0) {
    throw new Error('usage: npm run pitches:import -- FILE');
  }
  const databaseUrl = parseDatabaseUrl(process.env);
  const records = parsePitchFile(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  if (records.length === 0) {
    throw new Error(`${filePath} holds no pitch`);
  }

  const database = createDatabase(databaseUrl, createLogger());
  try {
    await migrateDatabase(database);
    await loadBundledPlaces(database);
    const { skippedCount, addedCount, matchedCount, remoteCount } = await database
      .transaction()
      .execute((transaction) => importPitches(transaction, records));
    console.log(
      `Records read: ${records.length}. Venues added: ${addedCount}. Already listed: ${matchedCount}.`,
    );
    if (skippedCount > 0) {
      console.log(`Skipped, as private, not a pitch or for another sport: ${skippedCount}.`);
    }
    if (remoteCount > 0) {
      console.log(
        `Skipped, with no town within ${ENCLOSING_CITY_RADIUS_KM} km: ${remoteCount}. Check for swapped coordinates.`,
      );
    }
  } finally {
    await database.destroy();
  }
}

try {
  await importPitchFile(process.argv.slice(2));
} catch (error) {
  console.error(`Nothing imported: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
