import type { MatchTopics } from './matches';

/** The record type that the rooms of each topic carry. */
export type TopicRecords = MatchTopics;
export type TopicName = keyof TopicRecords;

export const TOPIC_NAMES = ['match'] as const satisfies TopicName[];
