export const SPORTS = [
  'five_a_side',
  'seven_a_side',
  'football',
  'basketball',
  'volleyball',
  'beach_volleyball',
  'handball',
] as const;
export type Sport = (typeof SPORTS)[number];

export const DEFAULT_SPORT: Sport = 'five_a_side';

export const TEAM_ROLES = ['goalkeeper', 'defender', 'midfielder', 'forward', 'player', 'coach'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export interface SportDefinition {
  /** The name of an Ionicons glyph. */
  icon:
    | 'football'
    | 'football-outline'
    | 'basketball-outline'
    | 'aperture-outline'
    | 'sunny-outline'
    | 'hand-left-outline';
  defaultCapacity: number;
  defaultTeamSize: number;
  roles: readonly TeamRole[];
  scoreUnit: 'goals' | 'points' | 'sets';
}

const FOOTBALL_ROLES: readonly TeamRole[] = ['goalkeeper', 'defender', 'midfielder', 'forward', 'coach'];
const GENERIC_ROLES: readonly TeamRole[] = ['player', 'coach'];

export const SPORT_DEFINITIONS: Record<Sport, SportDefinition> = {
  five_a_side: {
    icon: 'football',
    defaultCapacity: 10,
    defaultTeamSize: 5,
    roles: FOOTBALL_ROLES,
    scoreUnit: 'goals',
  },
  seven_a_side: {
    icon: 'football-outline',
    defaultCapacity: 14,
    defaultTeamSize: 7,
    roles: FOOTBALL_ROLES,
    scoreUnit: 'goals',
  },
  football: {
    icon: 'football-outline',
    defaultCapacity: 22,
    defaultTeamSize: 11,
    roles: FOOTBALL_ROLES,
    scoreUnit: 'goals',
  },
  basketball: {
    icon: 'basketball-outline',
    defaultCapacity: 10,
    defaultTeamSize: 5,
    roles: GENERIC_ROLES,
    scoreUnit: 'points',
  },
  volleyball: {
    icon: 'aperture-outline',
    defaultCapacity: 12,
    defaultTeamSize: 6,
    roles: GENERIC_ROLES,
    scoreUnit: 'sets',
  },
  beach_volleyball: {
    icon: 'sunny-outline',
    defaultCapacity: 4,
    defaultTeamSize: 2,
    roles: GENERIC_ROLES,
    scoreUnit: 'sets',
  },
  handball: {
    icon: 'hand-left-outline',
    defaultCapacity: 14,
    defaultTeamSize: 7,
    roles: GENERIC_ROLES,
    scoreUnit: 'goals',
  },
};
