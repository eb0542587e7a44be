import type { ThreadOwnerType } from '../contracts/chat';

const OWNER_PATHS: Record<ThreadOwnerType, string> = {
  match: 'matches',
  team: 'teams',
  tournament: 'tournaments',
};

/** Returns the app route of a thread: the Chat tab of its owner's screen. */
export function getThreadRoute(ownerType: ThreadOwnerType, threadId: string): string {
  return `/${OWNER_PATHS[ownerType]}/${threadId}?tab=chat`;
}
