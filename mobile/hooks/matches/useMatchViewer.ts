import {
  findUserParticipant,
  getMatchPhase,
  getWaitlistPosition,
  isActivePhase,
  isMatchMember,
  type MatchDetail,
  type MatchPhase,
} from '@cinque/core';

import { useSession } from '../session/useSession';
import { useNow } from '../useNow';

interface MatchViewer {
  now: Date;
  phase: MatchPhase;
  /** Players can still join. */
  isActive: boolean;
  isHost: boolean;
  isPlaying: boolean;
  /** The user hosts or plays. */
  isMember: boolean;
  waitlistPosition: number | null;
}

/** Describes `match` as the signed-in user sees it at the current time. */
export function useMatchViewer(match: MatchDetail): MatchViewer {
  const { userId } = useSession();
  const now = useNow();
  const phase = getMatchPhase(match, now);

  return {
    now,
    phase,
    isActive: isActivePhase(phase),
    isHost: match.host.id === userId,
    isPlaying: findUserParticipant(match, userId) !== undefined,
    isMember: isMatchMember(match, userId),
    waitlistPosition: getWaitlistPosition(match, userId),
  };
}
