import { type Coordinates, foldSearchText, type Sport, SPORTS } from '@cinque/core';

import { getDistinctiveName, normalizePlaceText } from './pitchNames';

/** One pitch or sports centre, as its source states it. */
export interface PitchRecord extends Coordinates {
  /** As in `way/123`. */
  osmId?: string | null;
  name?: string | null;
  address?: string | null;
  /** Values of the OpenStreetMap `sport` tag. */
  sports: readonly string[];
  /** The OpenStreetMap `leisure` tag; `pitch` by default. */
  leisure?: string;
  /** The OpenStreetMap `access` tag. */
  access?: string;
}

export interface Pitch extends Coordinates {
  osmId: string | null;
  /** Null if the source has none, or only a generic one such as "Pitch 9". */
  name: string | null;
  address: string | null;
  sports: Sport[];
}

// Tag values are compared after `foldSearchText`.
const PITCH_LEISURE_TAGS = ['pitch', 'sports centre', 'sports hall', 'stadium'];
const CLOSED_ACCESS_TAGS = ['private', 'no'];

// Most five-a-side pitches are tagged `soccer`, so that tag counts for every size of football.
const SPORT_TAGS: Record<Sport, string[]> = {
  five_a_side: ['futsal', 'five a side', 'soccer', 'multi'],
  seven_a_side: ['soccer'],
  football: ['soccer'],
  basketball: ['basketball', 'multi'],
  volleyball: ['volleyball', 'multi'],
  beach_volleyball: ['beachvolleyball', 'beach volleyball'],
  handball: ['handball', 'team handball', 'multi'],
};

/**
 * Normalizes `records` and drops private ones and those for other sports.
 * A named record without a sport tag stays, to name the pitches around it.
 */
export function normalizePitchRecords(records: readonly PitchRecord[]): Pitch[] {
  return records.filter(isPublicPitch).flatMap((record) => {
    const tags = record.sports.map(foldSearchText);
    const sports = SPORTS.filter((sport) => SPORT_TAGS[sport].some((tag) => tags.includes(tag)));
    const normalizedName = normalizePlaceText(record.name ?? '');
    const name = getDistinctiveName(normalizedName) === '' ? null : normalizedName;
    if (sports.length === 0 && (tags.length > 0 || name === null)) {
      return [];
    }
    return {
      osmId: record.osmId ?? null,
      name,
      address: normalizePlaceText(record.address ?? '') || null,
      latitude: record.latitude,
      longitude: record.longitude,
      sports,
    };
  });
}

function isPublicPitch({ leisure = 'pitch', access = '' }: PitchRecord): boolean {
  return (
    PITCH_LEISURE_TAGS.includes(foldSearchText(leisure)) &&
    !CLOSED_ACCESS_TAGS.includes(foldSearchText(access))
  );
}
