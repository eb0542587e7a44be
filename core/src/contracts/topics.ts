import type { MatchTopics } from './matches';
import type { TeamTopics } from './teams';

/** The record type that the rooms of each topic carry. */
export type TopicRecords = MatchTopics & TeamTopics;
export type TopicName = keyof TopicRecords;

export const TOPIC_NAMES = ['match', 'team'] as const satisfies TopicName[];
