import type { CreateMatchRequest } from '@cinque/core';

import type { DemoVenueName } from './demoVenues';

export interface DemoLineUp {
  /** User indexes in join order. The first is the host, and those beyond the capacity wait. */
  userIndexes: [number, ...number[]];
  guestName?: string;
  score?: [scoreA: number, scoreB: number];
}

export interface DemoMatch extends DemoLineUp {
  start: [dayOffset: number, time: string];
  venueName: DemoVenueName;
  /** Overrides a public five-a-side match of level 3. */
  settings: Partial<CreateMatchRequest>;
  /** The later matches of a weekly series. */
  followingWeeks?: DemoLineUp[];
}

export const DEMO_MATCHES: DemoMatch[] = [
  {
    start: [-13, '21:00'],
    venueName: 'Pontelungo',
    settings: { title: 'The weekly five', visibility: 'private', repeatsWeekly: true, costCents: 7000 },
    userIndexes: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
    score: [5, 5],
    followingWeeks: [
      { userIndexes: [0, 5, 4, 3, 1, 7, 2, 8, 6, 10], score: [6, 4] },
      { userIndexes: [0, 5, 4, 3, 1, 7, 2], guestName: 'Fede' },
    ],
  },
  {
    start: [-24, '20:00'],
    venueName: 'Savena',
    settings: { title: 'Friendly, all welcome', level: 2 },
    userIndexes: [11, 3, 12, 13, 14, 15, 16, 17, 18, 19],
    score: [3, 7],
  },
  {
    start: [-17, '19:30'],
    venueName: 'Arcoveggio',
    settings: { title: 'After-work game' },
    userIndexes: [2, 0, 1, 4, 9, 10, 11, 12, 13, 14],
    score: [8, 6],
  },
  {
    start: [-9, '18:30'],
    venueName: 'Barca',
    settings: { title: 'Three on three', sport: 'basketball', capacity: 6 },
    userIndexes: [3, 8, 13, 18, 1, 6],
    score: [21, 17],
  },
  {
    start: [-4, '20:30'],
    venueName: 'Cavina',
    settings: { title: 'Seven under the lights', sport: 'seven_a_side', capacity: 14, level: 4 },
    userIndexes: [4, 1, 2, 5, 7, 9, 10, 11, 14, 15, 16, 17, 18, 19],
    score: [2, 4],
  },
  {
    start: [-2, '19:30'],
    venueName: 'Arcoveggio',
    settings: { title: 'After-work game', costCents: 6500 },
    userIndexes: [2, 0, 3, 1, 6, 8, 12, 13, 15, 16],
    score: [7, 9],
  },
  {
    start: [1, '19:00'],
    venueName: 'Savena',
    settings: { title: 'Friendly, all welcome', level: 2 },
    userIndexes: [11, 12, 13, 14, 15, 16, 17, 18, 19],
  },
  {
    start: [2, '21:30'],
    venueName: 'Pizzoli',
    settings: { title: 'Late-night futsal', level: 4, costCents: 8000 },
    userIndexes: [4, 22, 24, 25, 29, 31],
  },
  {
    start: [3, '18:30'],
    venueName: 'Barca',
    settings: { title: 'Pick-up basketball', sport: 'basketball' },
    userIndexes: [8, 3, 13, 23, 28],
  },
  {
    start: [4, '20:00'],
    venueName: 'Baratti',
    settings: { title: 'Mixed volleyball', sport: 'volleyball', capacity: 12, level: 1, durationMinutes: 90 },
    userIndexes: [9, 1, 14, 19, 34],
  },
  {
    start: [5, '19:30'],
    venueName: 'Arcoveggio',
    settings: { title: 'After-work game', costCents: 6500 },
    userIndexes: [2, 1, 6, 8, 12, 13, 15, 16, 20, 21, 0, 3],
  },
  {
    start: [6, '10:00'],
    venueName: 'Cavina',
    settings: { title: 'Morning seven', sport: 'seven_a_side', capacity: 14 },
    userIndexes: [5, 0, 2, 7, 10, 26],
  },
];
