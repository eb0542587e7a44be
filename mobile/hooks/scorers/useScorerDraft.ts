import type { FixtureScorer, ScorerEntry } from '@cinque/core';
import { type Control, useController } from 'react-hook-form';

import type { ResultFormValues } from '../competition/useResultForm';

export interface ScorerDraft {
  /** The candidates with their edited goals. */
  players: FixtureScorer[] | undefined;
  entries: ScorerEntry[];
  /** Undefined while nothing is edited, which leaves the stored scorers as they are. */
  editedEntries: ScorerEntry[] | undefined;
  setGoalCount: (player: FixtureScorer, goalCount: number) => void;
}

/** Applies the `scorers` field of the result form to `candidates`. */
export function useScorerDraft(
  candidates: FixtureScorer[] | undefined,
  control: Control<ResultFormValues>,
): ScorerDraft {
  const { value: edits, onChange: setEdits } = useController({ control, name: 'scorers' }).field;

  const players = candidates?.map((player) =>
    edits
      ? { ...player, goalCount: edits.find(({ userId }) => userId === player.user.id)?.goalCount ?? 0 }
      : player,
  );
  const entries = (players?.map(toScorerEntry) ?? edits ?? []).filter(({ goalCount }) => goalCount > 0);

  return {
    players,
    entries,
    editedEntries: edits ? entries : undefined,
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
