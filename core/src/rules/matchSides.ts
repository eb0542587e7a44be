import type { Level } from '../contracts/common';
import type { MatchParticipant, MatchSide, SideAssignment } from '../contracts/matches';
import { computeReputation } from './reputation';

const UNREACHABLE = -1;

/** Returns the side with fewer players, or A if they are equal. */
export function getSmallerSide(participants: { side: MatchSide }[]): 'A' | 'B' {
  const countA = participants.filter(({ side }) => side === 'A').length;
  const countB = participants.filter(({ side }) => side === 'B').length;
  return countB < countA ? 'B' : 'A';
}

/**
 * Splits up to 30 players into sides that differ by one player at most, and by the least possible strength.
 * Strength is level plus reputation. A guest counts as an unrated player of `guestLevel`.
 */
export function balanceSides(
  participants: Pick<MatchParticipant, 'id' | 'user'>[],
  guestLevel: Level,
): SideAssignment[] {
  const strengths = participants.map(({ user }) => {
    const { level, reputation } = user ?? { level: guestLevel, reputation: computeReputation(0, 0) };
    return Math.round((level + reputation) * 100);
  });
  const sideBMask = findClosestHalf(strengths);
  return participants.map(({ id }, index) => ({
    participantId: id,
    side: sideBMask & (1 << index) ? 'B' : 'A',
  }));
}

/** Returns the bit mask of the half of `values` (rounded down) whose sum is closest to half of the total. */
function findClosestHalf(values: number[]): number {
  const subsetSize = Math.floor(values.length / 2);
  const total = values.reduce((sum, value) => sum + value, 0);

  // Subset-sum table: the cell `size * rowLength + sum` holds the mask of one subset with that size and sum.
  const rowLength = total + 1;
  const masks = new Int32Array((subsetSize + 1) * rowLength).fill(UNREACHABLE);
  masks[0] = 0;
  for (const [index, value] of values.entries()) {
    // Descending order keeps a value from being added to a subset twice.
    for (let cell = subsetSize * rowLength - 1; cell >= 0; cell--) {
      const mask = masks[cell] ?? UNREACHABLE;
      if (mask !== UNREACHABLE) {
        masks[cell + rowLength + value] = mask | (1 << index);
      }
    }
  }

  let best = { mask: 0, difference: Infinity };
  for (const [sum, mask] of masks.subarray(subsetSize * rowLength).entries()) {
    const difference = Math.abs(total - 2 * sum);
    if (mask !== UNREACHABLE && difference < best.difference) {
      best = { mask, difference };
    }
  }
  return best.mask;
}
