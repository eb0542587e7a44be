import type { TournamentDetail } from '@cinque/core';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { useDraftForm } from '../useDraftForm';

// With the excluded players stored, a member who joins the roster later is selected.
const squadDraftSchema = z.object({ excludedIds: z.array(z.string()) });

interface SquadDraft {
  playerIds: string[];
  setPlayerIds: (playerIds: string[]) => void;
}

/**
 * The captain's latest selection among `rosterIds`. It is kept after a registration, because a refusal
 * empties the squad on the server. An official squad is always the whole roster.
 */
export function useSquadDraft(tournament: TournamentDetail, teamId: string, rosterIds: string[]): SquadDraft {
  const form = useDraftForm({
    draftKey: `squad:${tournament.id}:${teamId}`,
    schema: squadDraftSchema,
    defaultValues: { excludedIds: [] },
  });
  const excludedIds = useWatch({ control: form.control, name: 'excludedIds' });

  function setPlayerIds(playerIds: string[]): void {
    const unselectedIds = rosterIds.filter((id) => !playerIds.includes(id));
    form.setValue('excludedIds', unselectedIds);
  }

  return {
    playerIds: tournament.isOfficial ? rosterIds : rosterIds.filter((id) => !excludedIds.includes(id)),
    setPlayerIds,
  };
}
