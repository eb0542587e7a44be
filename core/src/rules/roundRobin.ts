export interface FixturePairing {
  /** From 1. */
  round: number;
  teamAId: string;
  teamBId: string;
}

/**
 * Pairs each two teams once per leg, by the circle method. With an odd team count, one team rests in
 * each round. The second leg repeats the first with the sides swapped.
 */
export function generateRoundRobin(teamIds: string[], legCount: 1 | 2): FixturePairing[] {
  const roundCount = teamIds.length % 2 === 0 ? teamIds.length - 1 : teamIds.length;
  const firstLeg: FixturePairing[] = [];

  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    for (let offset = 0; offset * 2 < roundCount; offset += 1) {
      const firstId = teamIds[(roundIndex + offset) % roundCount];
      // Offset 0 meets the team outside the circle, which an odd team count lacks.
      const secondId = teamIds[offset === 0 ? roundCount : (roundIndex - offset + roundCount) % roundCount];
      if (firstId !== undefined && secondId !== undefined) {
        // Alternating the sides lists each team first in about half of its fixtures.
        const isSwapped = (offset === 0 ? roundIndex : offset) % 2 === 1;
        const [teamAId, teamBId] = isSwapped ? [secondId, firstId] : [firstId, secondId];
        firstLeg.push({ round: roundIndex + 1, teamAId, teamBId });
      }
    }
  }

  if (legCount === 1) {
    return firstLeg;
  }
  const secondLeg = firstLeg.map(({ round, teamAId, teamBId }) => ({
    round: round + roundCount,
    teamAId: teamBId,
    teamBId: teamAId,
  }));
  return [...firstLeg, ...secondLeg];
}
