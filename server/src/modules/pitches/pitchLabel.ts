import { computePlanarOffset, type Language, type Sport } from '@cinque/core';

import type { CityRow } from '../cities/cityQueries';
import type { Pitch } from './pitchRecords';

const MIN_DIRECTION_DISTANCE_KM = 0.5;

interface LabelTexts {
  pitches: Record<Sport, string>;
  /** Clockwise from north. */
  directions: string[];
}

const LABEL_TEXTS: Record<Language, LabelTexts> = {
  en: {
    pitches: {
      five_a_side: 'Five-a-side pitch',
      seven_a_side: 'Seven-a-side pitch',
      football: 'Football pitch',
      basketball: 'Basketball court',
      volleyball: 'Volleyball court',
      beach_volleyball: 'Beach volleyball court',
      handball: 'Handball court',
    },
    directions: ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'],
  },
  it: {
    pitches: {
      five_a_side: 'Campo da calcetto',
      seven_a_side: 'Campo da calcio a 7',
      football: 'Campo da calcio',
      basketball: 'Campo da basket',
      volleyball: 'Campo da pallavolo',
      beach_volleyball: 'Campo da beach volley',
      handball: 'Campo da pallamano',
    },
    directions: ['nord', 'nord-est', 'est', 'sud-est', 'sud', 'sud-ovest', 'ovest', 'nord-ovest'],
  },
};

/** Names an unnamed pitch, as in "Football pitch, Harrow north". Like a real name, it is in Italian in Italy. */
export function buildPitchLabel(pitch: Pitch, locality: CityRow): string {
  const texts = LABEL_TEXTS[locality.countryCode === 'IT' ? 'it' : 'en'];
  const mainSport = pitch.sports.includes('football') ? 'football' : (pitch.sports[0] ?? 'football');
  const label = `${texts.pitches[mainSport]}, ${pitch.address ?? locality.name}`;

  const { eastKm, northKm } = computePlanarOffset(locality, pitch);
  if (pitch.address !== null || Math.hypot(eastKm, northKm) < MIN_DIRECTION_DISTANCE_KM) {
    return label;
  }
  const directionIndex = Math.round((Math.atan2(eastKm, northKm) / (2 * Math.PI)) * texts.directions.length);
  return `${label} ${texts.directions.at(directionIndex)}`;
}
