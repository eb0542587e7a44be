import type { MatchDetail, MatchParticipant } from '../contracts/matches';

export function findUserParticipant(match: MatchDetail, userId: string): MatchParticipant | undefined {
  return match.participants.find((participant) => participant.user?.id === userId);
}

/** Returns the position of `userId` in the waiting list, from 1, or null if they do not wait. */
export function getWaitlistPosition(match: MatchDetail, userId: string): number | null {
  const index = match.waitlist.findIndex((user) => user.id === userId);
  return index === -1 ? null : index + 1;
}

/** True for the host and the participants. */
export function isMatchMember(match: MatchDetail, userId: string): boolean {
  return match.host.id === userId || findUserParticipant(match, userId) !== undefined;
}
