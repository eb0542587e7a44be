import { type BoundingBox, computeBoundingBox } from '@cinque/core';

import type { Database } from '../../database/database';
import { type CityRow, listCitiesInBox } from '../cities/cityQueries';
import {
  chooseEnclosingCity,
  chooseNearestLocality,
  ENCLOSING_CITY_RADIUS_KM,
} from '../cities/enclosingCity';
import { getTimeZoneAt } from '../venues/timeZones';
import { buildSearchWords } from '../venues/venueQueries';
import { mergePitches, type Site } from './mergePitches';
import { buildPitchLabel } from './pitchLabel';
import { type ListedVenue, listStoredSites, lockPlaceData, upsertListedVenues } from './pitchQueries';
import { normalizePitchRecords, type PitchRecord } from './pitchRecords';
import { createSpatialIndex } from './spatialIndex';

export interface PitchImportSummary {
  /** Records that are private, not pitches, or for other sports. */
  skippedCount: number;
  addedCount: number;
  /** Venues that were already listed. */
  matchedCount: number;
  /** Sites left out because no town is within `ENCLOSING_CITY_RADIUS_KM`. */
  remoteCount: number;
}

/** Upserts `records` as listed venues, inside `transaction`. Typed venues are neither read nor changed. */
export async function importPitches(
  transaction: Database,
  records: readonly PitchRecord[],
): Promise<PitchImportSummary> {
  await lockPlaceData(transaction);
  const storedSites = await listStoredSites(transaction);
  const pitches = normalizePitchRecords(records);
  const sites = mergePitches(pitches, storedSites);

  const cityIndex = createSpatialIndex(await listCitiesInBox(transaction, computeCitySearchBox(sites)));
  const venues = sites.flatMap(
    (site) => buildListedVenue(site, cityIndex.listWithinRadius(site, ENCLOSING_CITY_RADIUS_KM)) ?? [],
  );
  await upsertListedVenues(transaction, venues);

  const storedIds = new Set(storedSites.map((site) => site.id));
  const matchedCount = venues.filter((venue) => storedIds.has(venue.id)).length;
  return {
    skippedCount: records.length - pitches.length,
    addedCount: venues.length - matchedCount,
    matchedCount,
    remoteCount: sites.length - venues.length,
  };
}

function computeCitySearchBox(sites: Site[]): BoundingBox {
  return sites
    .map((site) => computeBoundingBox(site, ENCLOSING_CITY_RADIUS_KM))
    .reduce(
      (union, box) => ({
        south: Math.min(union.south, box.south),
        north: Math.max(union.north, box.north),
        west: Math.min(union.west, box.west),
        east: Math.max(union.east, box.east),
      }),
      { south: 90, north: -90, west: 180, east: -180 },
    );
}

function buildListedVenue(site: Site, nearbyCities: CityRow[]): ListedVenue | undefined {
  const city = chooseEnclosingCity(site, nearbyCities);
  const locality = chooseNearestLocality(
    site,
    nearbyCities.filter(({ countryCode }) => countryCode === city?.countryCode),
  );
  if (city === undefined || locality === undefined) {
    return undefined;
  }
  const venue = { ...site, name: site.name ?? buildPitchLabel(site, locality), cityName: city.name };
  return {
    ...venue,
    isNameGenerated: site.name === null,
    searchWords: buildSearchWords(venue),
    timeZone: getTimeZoneAt(site),
    source: site.osmId === null ? 'list' : 'osm',
  };
}
