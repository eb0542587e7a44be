import type { TopicName, TopicRecords } from '@cinque/core';

import type { ServiceContext } from '../context';
import { registerChatSocketHandlers } from '../modules/chat/chatRoutes';
import { getSchedule } from '../modules/competition/scheduleService';
import { getStandings } from '../modules/competition/standingService';
import { getMatch } from '../modules/matches/matchService';
import { getTeam } from '../modules/teams/teamService';
import { getTournament } from '../modules/tournaments/tournamentDetail';
import type { ClientSocket } from './socketTypes';

/** Throws an `ApiError` unless `userId` may read the record. */
type RecordReader<Name extends TopicName> = (
  context: ServiceContext,
  userId: string,
  recordId: string,
) => Promise<TopicRecords[Name]>;

/** A subscription runs the service of the record's REST route, so both have one access check. */
export const recordReaders: { [Name in TopicName]: RecordReader<Name> } = {
  schedule: (context, userId, tournamentId) => getSchedule(context, { userId, tournamentId }),
  standing: (context, userId, tournamentId) => getStandings(context, { userId, tournamentId }),
  match: (context, userId, matchId) => getMatch(context, { userId, matchId }),
  team: (context, _userId, teamId) => getTeam(context, teamId),
  tournament: (context, userId, tournamentId) => getTournament(context, { userId, tournamentId }),
};

/** Each is called once per connection, and adds the listeners of one module. */
export const socketHandlerRegistrars: ((context: ServiceContext, socket: ClientSocket) => void)[] = [
  registerChatSocketHandlers,
];
