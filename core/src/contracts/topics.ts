import type { FixtureTopics } from './fixtures';
import type { MatchTopics } from './matches';
import type { StandingTopics } from './standings';
import type { TeamTopics } from './teams';
import type { TournamentTopics } from './tournaments';

/** The record type that the rooms of each topic carry. */
export type TopicRecords = FixtureTopics & MatchTopics & StandingTopics & TeamTopics & TournamentTopics;
export type TopicName = keyof TopicRecords;

export const TOPIC_NAMES = [
  'match',
  'schedule',
  'standing',
  'team',
  'tournament',
] as const satisfies TopicName[];
