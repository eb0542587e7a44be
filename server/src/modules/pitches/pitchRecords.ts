import { type Coordinates, type Sport, SPORTS } from '@cinque/core';

import { getDistinctiveName, normalizePlaceText } from './pitchNames';

/** One pitch or sports centre, as its source states it. */
export interface PitchRecord extends Coordinates {
  /** As in `way/123`. */
  osmId?: string | null;
  name?: string | null;
  address?: string | null;
  /** Values of the OpenStreetMap `sport` tag. */
  sports: readonly string[];
}

export interface Pitch extends Coordinates {
  osmId: string | null;
  /** Null if the source has none, or only a generic one such as "Pitch 9". */
  name: string | null;
  address: string | null;
  sports: Sport[];
}

// Most five-a-side pitches are tagged `soccer`, so that tag counts for every size of football.
const SPORT_TAGS: Record<Sport, string[]> = {
  five_a_side: ['futsal', 'five-a-side', 'soccer', 'multi'],
  seven_a_side: ['soccer'],
  football: ['soccer'],
  basketball: ['basketball', 'multi'],
  volleyball: ['volleyball', 'multi'],
  beach_volleyball: ['beachvolleyball'],
  handball: ['handball', 'team_handball', 'multi'],
};

/** Normalizes `records` and drops those for other sports. One without a sport tag stays, to name the pitches around it. */
export function normalizePitchRecords(records: readonly PitchRecord[]): Pitch[] {
  return records.flatMap((record) => {
    const tags = record.sports.map((tag) => tag.trim().toLowerCase());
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
