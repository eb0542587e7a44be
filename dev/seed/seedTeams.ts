import { randomUUID } from 'node:crypto';

import { DEFAULT_SPORT, type MemberSettings, TEAM_COLORS, type TeamColorName } from '@cinque/core';
import { acceptJoinRequest, requestToJoin } from '@cinque/server/modules/teams/joinRequests';
import { createTeam } from '@cinque/server/modules/teams/teamService';

import { drawCrest } from '../pictures/emblems';
import { uploadPicture } from '../pictures/uploadPicture';
import { DEMO_USER_INDEXES } from './demoAccounts';
import { getDemoTime, type SeedContext } from './seedContext';

interface DemoTeam {
  name: string;
  colors: [TeamColorName, TeamColorName];
  /** User indexes, from the captain's. */
  memberIndexes: [number, ...number[]];
  requesterIndex?: number;
  hasCrest?: boolean;
}

const { captain, host, player, organizer } = DEMO_USER_INDEXES;

/** No user plays in two of them, so all can enter one tournament. */
export const DEMO_TEAMS: DemoTeam[] = [
  {
    name: 'Real Pratello',
    colors: ['red', 'yellow'],
    memberIndexes: [captain, 4, 5, host, player, 6, 9, 10],
    requesterIndex: 8,
  },
  { name: 'Atletico Navile', colors: ['blue', 'white'], memberIndexes: [11, 12, 13, 14, 15, 16, 17] },
  {
    name: 'Borgo City',
    colors: ['azure', 'sky'],
    memberIndexes: [18, 19, 20, 21, 22, 23, 24],
    hasCrest: true,
  },
  { name: 'Cirenaica FC', colors: ['magenta', 'white'], memberIndexes: [25, 26, 27, 28, 29, 7] },
  {
    name: 'Savena United',
    colors: ['green', 'white'],
    memberIndexes: [30, 31, 32, 33, 34, 35, 36],
    requesterIndex: organizer,
  },
  { name: 'Dinamo Barca', colors: ['purple', 'yellow'], memberIndexes: [37, 38, 39, 40, 41, 42, 43, 44] },
  { name: 'Sporting Murri', colors: ['orange', 'black'], memberIndexes: [45, 46, 47, 48, 49, 50, 51] },
  { name: 'Virtus Reno', colors: ['grey', 'white'], memberIndexes: [52, 53, 54, 55, 56, 57] },
];

const LINE_UP: MemberSettings[] = [
  { role: 'goalkeeper', shirtNumber: 1 },
  { role: 'defender', shirtNumber: 4 },
  { role: 'forward', shirtNumber: 9 },
  { role: 'midfielder', shirtNumber: 8 },
  { role: 'defender', shirtNumber: 3 },
  { role: 'forward', shirtNumber: 7 },
];
const COACH: MemberSettings = { role: 'coach', shirtNumber: null };

export async function seedTeams(context: SeedContext): Promise<void> {
  context.clock.setTime(getDemoTime(-45, '19:30'));
  const teams = await Promise.all(
    DEMO_TEAMS.map(async (team) => ({ ...team, teamId: await seedTeam(context, team) })),
  );

  context.clock.setTime(getDemoTime(-1, '13:10'));
  for (const { teamId, requesterIndex } of teams) {
    if (requesterIndex !== undefined) {
      await requestToJoin(context, { teamId, userId: context.getUserId(requesterIndex) });
    }
  }
}

async function seedTeam(
  context: SeedContext,
  { name, colors, memberIndexes, hasCrest }: DemoTeam,
): Promise<string> {
  const [captainIndex, ...playerIndexes] = memberIndexes;
  const userId = context.getUserId(captainIndex);
  const primaryColor = TEAM_COLORS[colors[0]];
  const secondaryColor = TEAM_COLORS[colors[1]];

  const { id: teamId } = await createTeam(context, {
    userId,
    idempotencyKey: randomUUID(),
    name,
    sport: DEFAULT_SPORT,
    primaryColor,
    secondaryColor,
    crestKey: hasCrest
      ? await uploadPicture(context, userId, 'crest', drawCrest(primaryColor, secondaryColor))
      : null,
    role: 'midfielder',
    shirtNumber: 10,
  });
  for (const [lineUpIndex, memberId] of playerIndexes.map(context.getUserId).entries()) {
    await requestToJoin(context, { teamId, userId: memberId });
    await acceptJoinRequest(context, { teamId, userId, memberId, ...(LINE_UP[lineUpIndex] ?? COACH) });
  }
  return teamId;
}
