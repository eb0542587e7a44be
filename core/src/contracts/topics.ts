import type { MatchTopics } from './matches';
import type { TeamTopics } from './teams';
import type { TournamentTopics } from './tournaments';

/** The record type that the rooms of each topic carry. */
export type TopicRecords = MatchTopics & TeamTopics & TournamentTopics;
export type TopicName = keyof TopicRecords;

export const TOPIC_NAMES = ['match', 'team', 'tournament'] as const satisfies TopicName[];
