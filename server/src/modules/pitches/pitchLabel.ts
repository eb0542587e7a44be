import { computePlanarOffset, type Language, type Sport } from '@cinque/core';

import type { CityRow } from '../cities/cityQueries';
import type { Pitch } from './pitchRecords';

const MIN_DIRECTION_DISTANCE_KM = 0.3;

interface LabelTexts {
  pitches: Record<Sport, string>;
  /** Clockwise from north. */
  directions: string[];
  formatOffset: (distance: string, direction: string | undefined) => string;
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
    formatOffset: (distance, direction) => `${distance} km ${direction} of`,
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
    formatOffset: (distance, direction) => `${distance} km a ${direction} di`,
  },
};

/** Names an unnamed pitch, as in "Football pitch, 1.2 km north of Harrow". In Italy it is in Italian, as a real name is. */
export function buildPitchLabel(pitch: Pitch, locality: CityRow): string {
  const language = locality.countryCode === 'IT' ? 'it' : 'en';
  const mainSport = pitch.sports.includes('football') ? 'football' : (pitch.sports[0] ?? 'football');
  return `${LABEL_TEXTS[language].pitches[mainSport]}, ${pitch.address ?? describePosition(pitch, locality, language)}`;
}

function describePosition(pitch: Pitch, locality: CityRow, language: Language): string {
  const { eastKm, northKm } = computePlanarOffset(locality, pitch);
  const distanceKm = Math.hypot(eastKm, northKm);
  if (distanceKm < MIN_DIRECTION_DISTANCE_KM) {
    return locality.name;
  }
  const { directions, formatOffset } = LABEL_TEXTS[language];
  const direction = directions.at(
    Math.round((Math.atan2(eastKm, northKm) / (2 * Math.PI)) * directions.length),
  );
  const distance = distanceKm.toLocaleString(language, { maximumFractionDigits: 1 });
  return `${formatOffset(distance, direction)} ${locality.name}`;
}
