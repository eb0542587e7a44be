import { type BookedInterval, isPrerequisite, listFixtureTeamIds, type TimetableFixture } from './bookings';

/** A node of the graph that orders fixtures: it can be booked once all its predecessors are. */
export interface QueuedFixture {
  fixture: TimetableFixture;
  /** The position in the order of play. */
  index: number;
  /** The latest end of a predecessor, from which the rest of the fixture's teams is measured. */
  previousEndMs: number;
  unbookedPredecessorCount: number;
  successors: QueuedFixture[];
}

/**
 * Links each of `pendingFixtures` to the previous fixtures of its teams, to its feeders and, in a knockout,
 * to the group stage. Returns the nodes without a predecessor.
 */
export function createFixtureQueue(
  pendingFixtures: TimetableFixture[],
  playedIntervals: BookedInterval[],
): Set<QueuedFixture> {
  const queue = new Set<QueuedFixture>();
  const lastGroupNodeByTeamId = new Map<string, QueuedFixture>();
  const knockoutNodes: QueuedFixture[] = [];

  for (const [index, fixture] of pendingFixtures.entries()) {
    const node: QueuedFixture = {
      fixture,
      index,
      previousEndMs: 0,
      unbookedPredecessorCount: 0,
      successors: [],
    };

    if (fixture.stage === 'group') {
      const teamIds = listFixtureTeamIds(fixture);
      linkPredecessors(
        node,
        teamIds.flatMap((teamId) => lastGroupNodeByTeamId.get(teamId) ?? []),
      );
      teamIds.forEach((teamId) => lastGroupNodeByTeamId.set(teamId, node));
    } else {
      const earlierNodes = [...lastGroupNodeByTeamId.values(), ...knockoutNodes];
      linkPredecessors(
        node,
        earlierNodes.filter((earlier) => isPrerequisite(earlier.fixture, fixture)),
      );
      const playedPrerequisites = playedIntervals.filter((played) => isPrerequisite(played.fixture, fixture));
      node.previousEndMs = Math.max(0, ...playedPrerequisites.map(({ endMs }) => endMs));
      knockoutNodes.push(node);
    }

    if (node.unbookedPredecessorCount === 0) {
      queue.add(node);
    }
  }
  return queue;
}

/** Removes `node`, booked until `endMs`, from `queue`, and adds the successors that it was the last to block. */
export function dequeueFixture(queue: Set<QueuedFixture>, node: QueuedFixture, endMs: number): void {
  queue.delete(node);
  for (const successor of node.successors) {
    successor.previousEndMs = Math.max(successor.previousEndMs, endMs);
    successor.unbookedPredecessorCount -= 1;
    if (successor.unbookedPredecessorCount === 0) {
      queue.add(successor);
    }
  }
}

function linkPredecessors(node: QueuedFixture, predecessors: QueuedFixture[]): void {
  node.unbookedPredecessorCount = predecessors.length;
  predecessors.forEach((predecessor) => predecessor.successors.push(node));
}
