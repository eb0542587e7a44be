/** Returns the smallest power of 2 that holds `teamCount` teams. */
export function getBracketSize(teamCount: number): number {
  let bracketSize = 2;
  while (bracketSize < teamCount) {
    bracketSize *= 2;
  }
  return bracketSize;
}

/**
 * Returns the first round, from the top of the bracket. Seeds start at 1 and `null` is a bye, which goes
 * to the top seeds. Seeds 1 and 2 can meet only in the final.
 */
export function pairKnockoutSeeds(teamCount: number): [number, number | null][] {
  const bracketSize = getBracketSize(teamCount);
  let higherSeeds = [1];
  while (higherSeeds.length * 2 < bracketSize) {
    const seedSum = higherSeeds.length * 2 + 1;
    higherSeeds = higherSeeds.flatMap((seed) => [seed, seedSum - seed]);
  }
  return higherSeeds.map((seed) => {
    const opponentSeed = bracketSize + 1 - seed;
    return [seed, opponentSeed <= teamCount ? opponentSeed : null];
  });
}
