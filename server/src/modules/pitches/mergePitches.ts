import { randomUUID } from 'node:crypto';

import { computeDistanceKm, SPORTS } from '@cinque/core';

import { getDistinctiveName } from './pitchNames';
import type { Pitch } from './pitchRecords';
import { createSpatialIndex, type SpatialIndex } from './spatialIndex';

// The distances within which two records are one site.
const DIFFERENT_NAME_RADIUS_KM = 0.03;
const UNNAMED_RADIUS_KM = 0.15;
const SAME_NAME_RADIUS_KM = 0.5;

/** A sports centre or a group of adjacent pitches, listed as one venue. */
export interface Site extends Pitch {
  id: string;
}

/** Assigns each pitch to a site, creating one where none fits. Returns the sites that received a pitch. */
export function mergePitches(pitches: Pitch[], storedSites: Site[]): Site[] {
  const sites = structuredClone(storedSites);
  const siteIndex = createSpatialIndex(sites);
  const sitesByOsmId = new Map(sites.map((site) => [site.osmId, site]));
  const findOwnSite = (pitch: Pitch): Site | undefined =>
    pitch.osmId === null ? undefined : sitesByOsmId.get(pitch.osmId);

  // Named records come first, so that unnamed pitches gather around them whatever the order of the file.
  for (const pitch of pitches.toSorted((a, b) => Number(a.name === null) - Number(b.name === null))) {
    const site = findOwnSite(pitch) ?? findSite(siteIndex, pitch);
    if (site) {
      site.name ??= pitch.name;
    } else {
      const newSite = { ...pitch, id: randomUUID() };
      siteIndex.addItem(newSite);
      sitesByOsmId.set(newSite.osmId, newSite);
    }
  }

  // Pitches are assigned only once every site exists, so a repeated import assigns them in the same way.
  const mergedSites = new Set<Site>();
  for (const pitch of pitches) {
    const site = findOwnSite(pitch) ?? findSite(siteIndex, pitch);
    if (site) {
      addPitchToSite(site, pitch);
      mergedSites.add(site);
    }
  }
  return [...mergedSites].filter((site) => site.sports.length > 0);
}

/** Only the OpenStreetMap element that created `site` can rename or move it; other pitches fill its gaps. */
function addPitchToSite(site: Site, pitch: Pitch): void {
  if (pitch.osmId !== null && pitch.osmId === site.osmId) {
    site.name = pitch.name ?? site.name;
    site.address = pitch.address ?? site.address;
    site.latitude = pitch.latitude;
    site.longitude = pitch.longitude;
  }
  site.address ??= pitch.address;
  site.sports = SPORTS.filter((sport) => site.sports.includes(sport) || pitch.sports.includes(sport));
}

/** Returns the nearest site that `pitch` can belong to, preferring a named one. */
function findSite(siteIndex: SpatialIndex<Site>, pitch: Pitch): Site | undefined {
  const candidates = siteIndex
    .listWithinRadius(pitch, SAME_NAME_RADIUS_KM)
    .filter((site) => computeDistanceKm(site, pitch) <= getMergeRadiusKm(site.name, pitch.name))
    .sort((a, b) => computeDistanceKm(a, pitch) - computeDistanceKm(b, pitch));
  return candidates.find((site) => site.name !== null) ?? candidates[0];
}

function getMergeRadiusKm(siteName: string | null, pitchName: string | null): number {
  if (siteName === null || pitchName === null) {
    return UNNAMED_RADIUS_KM;
  }
  return getDistinctiveName(siteName) === getDistinctiveName(pitchName)
    ? SAME_NAME_RADIUS_KM
    : DIFFERENT_NAME_RADIUS_KM;
}
