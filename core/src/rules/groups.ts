const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the group sizes, largest first. `groupSize` is a maximum, and sizes differ by one at most. */
export function getGroupSizes(teamCount: number, groupSize: number): number[] {
  const groupCount = Math.ceil(teamCount / groupSize);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    Math.ceil((teamCount - groupIndex) / groupCount),
  );
}

/** Distributes `teamIds`, given in seed order, over the groups in serpentine order. */
export function splitIntoGroups(teamIds: string[], groupSize: number): string[][] {
  const groups = getGroupSizes(teamIds.length, groupSize).map((): string[] => []);
  for (let potIndex = 0; potIndex * groups.length < teamIds.length; potIndex += 1) {
    const pot = teamIds.slice(potIndex * groups.length, (potIndex + 1) * groups.length);
    if (potIndex % 2 === 1) {
      pot.reverse();
    }
    pot.forEach((teamId, groupIndex) => groups[groupIndex]?.push(teamId));
  }
  return groups;
}

/** Returns A to Z, then AA, AB and so on. */
export function getGroupLabel(groupIndex: number): string {
  const prefix = ALPHABET.charAt(Math.floor(groupIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(groupIndex % ALPHABET.length);
}
