import type { TeamSettings } from '../contracts/teams';
import { TEAM_COLORS } from './teamColors';

const { red, blue, green, purple, orange, azure, magenta, grey, teal, maroon, navy, brown, lime } =
  TEAM_COLORS;
const { white, yellow, sky, black, pink } = TEAM_COLORS;

// The list lengths are coprime, so the first 65 indexes give distinct pairs.
const PRIMARY_COLORS = [
  red,
  blue,
  green,
  purple,
  orange,
  azure,
  magenta,
  grey,
  teal,
  maroon,
  navy,
  brown,
  lime,
];
const SECONDARY_COLORS = [yellow, sky, white, pink, black];

/** Returns crest colours for the team at `entryIndex` that was added by name. */
export function selectNamedTeamColors(
  entryIndex: number,
): Pick<TeamSettings, 'primaryColor' | 'secondaryColor'> {
  return {
    primaryColor: PRIMARY_COLORS[entryIndex % PRIMARY_COLORS.length] ?? red,
    secondaryColor: SECONDARY_COLORS[entryIndex % SECONDARY_COLORS.length] ?? white,
  };
}
