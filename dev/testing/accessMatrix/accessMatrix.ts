import type { AccessRow } from './accessRows';
import { ACCOUNT_ROWS } from './accountRows';
import { COMPETITION_ROWS } from './competitionRows';
import { MATCH_ROWS } from './matchRows';
import { PUBLIC_ROWS } from './publicRows';
import { TEAM_ROWS } from './teamRows';
import { TOURNAMENT_ROWS } from './tournamentRows';

/** A valid request for every route and socket event, with the status that each role must get. */
export const ACCESS_MATRIX: AccessRow[] = [
  ...PUBLIC_ROWS,
  ...ACCOUNT_ROWS,
  ...MATCH_ROWS,
  ...TEAM_ROWS,
  ...TOURNAMENT_ROWS,
  ...COMPETITION_ROWS,
];

/** The optional variables without which some routes answer 404. */
export const ACCESS_MATRIX_ENVIRONMENT = {
  IOS_APP_ID: 'ABCDE12345.test.cinque',
  ANDROID_PACKAGE: 'test.cinque',
  ANDROID_CERT_FINGERPRINTS: Array<string>(32).fill('AB').join(':'),
};
