import type { TopicName } from '@cinque/core';

import type { ServiceContext } from '../context';
import { registerChatSocketHandlers } from '../modules/chat/chatRoutes';
import { scheduleTopic } from '../modules/competition/scheduleService';
import { standingTopic } from '../modules/competition/standingService';
import { matchTopic } from '../modules/matches/matchDetail';
import { teamTopic } from '../modules/teams/teamDetail';
import { tournamentTopic } from '../modules/tournaments/tournamentDetail';
import type { ClientSocket } from './socketTypes';
import type { Topic } from './topic';

export const topics: { [Name in TopicName]: Topic<Name> } = {
  schedule: scheduleTopic,
  standing: standingTopic,
  match: matchTopic,
  team: teamTopic,
  tournament: tournamentTopic,
};

/** Each is called once per connection, and adds the listeners of one module. */
export const socketHandlerRegistrars: ((context: ServiceContext, socket: ClientSocket) => void)[] = [
  registerChatSocketHandlers,
];
