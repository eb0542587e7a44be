import type { FixtureScorer, ScorerEntry } from '@cinque/core';
import { useState } from 'react';

export interface ScorerDraft {
  /** The candidates with their edited goals. */
  players: FixtureScorer[] | undefined;
  entries: ScorerEntry[];
  /** Undefined while nothing is edited, which leaves the stored scorers as they are. */
  editedEntries: ScorerEntry[] | undefined;
  setGoalCount: (player: FixtureScorer, goalCount: number) => void;
}

/** Holds the scorers of the result sheet. `unsentEntries` are those of a result that waits in the outbox. */
export function useScorerDraft(
  candidates: FixtureScorer[] | undefined,
  unsentEntries: ScorerEntry[] | undefined,
): ScorerDraft {
  const [edits, setEdits] = useState(unsentEntries);

  const players = candidates?.map((player) =>
    edits
      ? { ...player, goalCount: edits.find(({ userId }) => userId === player.user.id)?.goalCount ?? 0 }
      : player,
  );
  const entries = (players?.map(toScorerEntry) ?? edits ?? []).filter(({ goalCount }) => goalCount > 0);

  return {
    players,
    entries,
    editedEntries: edits && entries,
    setGoalCount: (player, goalCount) =>
      setEdits([
        ...entries.filter(({ userId }) => userId !== player.user.id),
        toScorerEntry({ ...player, goalCount }),
      ]),
  };
}

function toScorerEntry({ user, side, goalCount }: FixtureScorer): ScorerEntry {
  return { userId: user.id, side, goalCount };
}
