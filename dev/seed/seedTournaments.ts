import { randomUUID } from 'node:crypto';

import { DEFAULT_SPORT, type TournamentSettings, tournamentSettingsSchema } from '@cinque/core';
import { readPlayerDocuments, saveDocuments } from '@cinque/server/modules/documents/documentService';
import { redeemInviteCode } from '@cinque/server/modules/invites/inviteService';
import { uploadMedia } from '@cinque/server/modules/media/uploadMedia';
import { createTournament } from '@cinque/server/modules/tournaments/createTournament';
import { approveRegistration } from '@cinque/server/modules/tournaments/decideRegistration';
import { setRulebook } from '@cinque/server/modules/tournaments/editTournament';
import { addNamedTeams } from '@cinque/server/modules/tournaments/namedTeams';
import { appointOrganizer } from '@cinque/server/modules/tournaments/organizers';
import { registerTeam } from '@cinque/server/modules/tournaments/registerTeam';
import type { TournamentAction } from '@cinque/server/modules/tournaments/tournamentAccess';
import { openRegistration } from '@cinque/server/modules/tournaments/tournamentLifecycle';
import sharp from 'sharp';

import { drawIdentityCard } from '../pictures/emblems';
import { DEMO_USER_INDEXES } from './demoAccounts';
import { createDemoRulebook, DEMO_RULEBOOK } from './demoRulebook';
import { type DemoVenueName, getDemoVenueId } from './demoVenues';
import { getDemoDate, getDemoTime, type SeedContext } from './seedContext';
import { DEMO_TEAMS } from './seedTeams';

/** Days are offsets from today. */
interface DemoTournament extends Partial<TournamentSettings> {
  organizerIndex: number;
  coOrganizerIndex?: number;
  venueName: DemoVenueName;
  deadlineDay: number;
  startDay: number;
  endDay: number;
  approvedTeamNames: string[];
  pendingTeamNames?: string[];
}

const ALL_TEAM_NAMES = DEMO_TEAMS.map((team) => team.name);
const OTHER_ORGANIZER_INDEX = 58;
const PLAYER_WITHOUT_DOCUMENTS_INDEX = 7;

export async function seedTournaments(context: SeedContext): Promise<void> {
  context.clock.setTime(getDemoTime(-9, '18:40'));
  await seedTournament(context, {
    name: 'Coppa dei Portici',
    organizerIndex: DEMO_USER_INDEXES.organizer,
    venueName: 'Pontelungo',
    hasThirdPlaceMatch: true,
    level: 3,
    deadlineDay: -4,
    startDay: -1,
    endDay: 1,
    approvedTeamNames: ALL_TEAM_NAMES,
  });

  context.clock.setTime(getDemoTime(-2, '12:15'));
  await seedOfficialTournament(context);

  // Real Pratello stays out, so that the demo captain can register it.
  const openTournament = await seedTournament(context, {
    name: 'Trofeo Savena',
    organizerIndex: OTHER_ORGANIZER_INDEX,
    venueName: 'Savena',
    maxTeams: 12,
    bestNextPlacedCount: 2,
    level: 3,
    deadlineDay: 11,
    startDay: 14,
    endDay: 14,
    approvedTeamNames: ['Savena United', 'Sporting Murri', 'Borgo City'],
  });
  await addNamedTeams(context, {
    ...openTournament,
    names: [
      'Fossolo 76',
      'Atletico Mazzini',
      'San Ruffillo',
      'Due Madonne',
      'Bar Ciccio',
      'Deportivo Lunetta',
    ],
  });
}

/** Leaves two requests for the organizer: one complete, and one with a player who has no documents. */
async function seedOfficialTournament(context: SeedContext): Promise<void> {
  const { registrationIds, ...action } = await seedTournament(context, {
    name: 'Campionato San Luca',
    organizerIndex: DEMO_USER_INDEXES.organizer,
    coOrganizerIndex: OTHER_ORGANIZER_INDEX,
    venueName: 'Barca',
    isOfficial: true,
    level: 4,
    deadlineDay: 2,
    startDay: 7,
    endDay: 8,
    approvedTeamNames: [],
    pendingTeamNames: [...ALL_TEAM_NAMES].reverse(),
  });

  const upload = await sharp(Buffer.from(drawIdentityCard())).resize(480).jpeg().toBuffer();
  const playerIndexes = DEMO_TEAMS.flatMap((team) => team.memberIndexes).filter(
    (index) => index !== PLAYER_WITHOUT_DOCUMENTS_INDEX,
  );
  await Promise.all(
    playerIndexes.map(async (userIndex) => {
      const userId = context.getUserId(userIndex);
      const { key } = await uploadMedia(context, { userId, purpose: 'document', upload });
      await saveDocuments(context, {
        userId,
        documentType: 'id_card',
        documentNumber: `CA${10_000 + userIndex}XX`,
        taxCode: `SPECIMEN${1000 + userIndex}`,
        imageKey: key,
        // The demo player has not shared yet, and sees the prompt on Home.
        shareWithTournamentId: userIndex === DEMO_USER_INDEXES.player ? undefined : action.tournamentId,
      });
    }),
  );

  for (const [teamName, registrationId] of registrationIds) {
    if (teamName !== 'Savena United' && teamName !== 'Cirenaica FC') {
      await approveRegistration(context, { ...action, registrationId });
    }
  }
  await readPlayerDocuments(context, { ...action, playerId: context.getUserId(DEMO_USER_INDEXES.captain) });
}

/** Opens a public tournament with a rulebook and enters demo teams. Returns their registration ids by team name. */
export async function seedTournament(
  context: SeedContext,
  demo: DemoTournament,
): Promise<TournamentAction & { registrationIds: Map<string, string> }> {
  const userId = context.getUserId(demo.organizerIndex);
  const settings = await buildSettings(context, demo);
  const tournament = await createTournament(context, { ...settings, userId, idempotencyKey: randomUUID() });
  const action = { userId, tournamentId: tournament.id };

  const { key } = await uploadMedia(context, {
    userId,
    purpose: 'rulebook',
    upload: await createDemoRulebook(),
  });
  await setRulebook(context, { ...action, rulebook: { ...DEMO_RULEBOOK, key } });
  await openRegistration(context, action);
  if (demo.coOrganizerIndex !== undefined) {
    const organizerId = context.getUserId(demo.coOrganizerIndex);
    await redeemInviteCode(context, { userId: organizerId, code: tournament.invite.code });
    await appointOrganizer(context, { ...action, organizerId });
  }

  const registrationIds = new Map<string, string>();
  for (const teamName of [...demo.approvedTeamNames, ...(demo.pendingTeamNames ?? [])]) {
    const team = await context.database
      .selectFrom('teams')
      .select(['id', 'captainId'])
      .where('name', '=', teamName)
      .executeTakeFirstOrThrow();
    const { registrationId } = await registerTeam(context, {
      ...action,
      userId: team.captainId,
      teamId: team.id,
    });
    registrationIds.set(teamName, registrationId);
    if (demo.approvedTeamNames.includes(teamName)) {
      await approveRegistration(context, { ...action, registrationId });
    }
  }
  return { ...action, registrationIds };
}

async function buildSettings(context: SeedContext, demo: DemoTournament): Promise<TournamentSettings> {
  return tournamentSettingsSchema.parse({
    sport: DEFAULT_SPORT,
    format: 'mixed',
    groupSize: 4,
    advancePerGroup: 2,
    maxTeams: 8,
    teamSize: 5,
    visibility: 'public',
    registrationDeadline: getDemoTime(demo.deadlineDay, '20:00').toISOString(),
    startDate: getDemoDate(demo.startDay),
    endDate: getDemoDate(demo.endDay),
    venueId: await getDemoVenueId(context, demo.venueName),
    ...demo,
  });
}
