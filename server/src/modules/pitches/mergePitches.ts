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
  const mergedSites = new Set<Site>();

  // Named records come first, so that unnamed pitches gather around them whatever the order of the file.
  for (const pitch of pitches.toSorted((a, b) => Number(a.name === null) - Number(b.name === null))) {
    const ownSite = pitch.osmId === null ? undefined : sitesByOsmId.get(pitch.osmId);
    let site = ownSite ?? findSite(siteIndex, pitch);
    if (site === undefined) {
      site = { ...pitch, id: randomUUID() };
      siteIndex.addItem(site);
      sitesByOsmId.set(site.osmId, site);
    }

    if (ownSite) {
      site.latitude = pitch.latitude;
      site.longitude = pitch.longitude;
    }
    // Only the record that created a site can change its texts; others fill the gaps.
    const [preferred, fallback] = ownSite ? [pitch, site] : [site, pitch];
    site.name = preferred.name ?? fallback.name;
    site.address = preferred.address ?? fallback.address;
    site.sports = SPORTS.filter(
      (sport) => preferred.sports.includes(sport) || fallback.sports.includes(sport),
    );
    mergedSites.add(site);
  }
  return [...mergedSites].filter((site) => site.sports.length > 0);
}

function findSite(siteIndex: SpatialIndex<Site>, pitch: Pitch): Site | undefined {
  return siteIndex
    .listWithinRadius(pitch, SAME_NAME_RADIUS_KM)
    .sort((a, b) => computeDistanceKm(a, pitch) - computeDistanceKm(b, pitch))
    .find((site) => computeDistanceKm(site, pitch) <= getMergeRadiusKm(site.name, pitch.name));
}

function getMergeRadiusKm(siteName: string | null, pitchName: string | null): number {
  if (siteName === null || pitchName === null) {
    return UNNAMED_RADIUS_KM;
  }
  return getDistinctiveName(siteName) === getDistinctiveName(pitchName)
    ? SAME_NAME_RADIUS_KM
    : DIFFERENT_NAME_RADIUS_KM;
}
