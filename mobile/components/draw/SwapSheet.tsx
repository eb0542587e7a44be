import { swapItems, type TournamentTeam } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useReorderDraw } from '../../hooks/competition/useCompetitionMutations';
import { useTranslation } from '../../hooks/useTranslation';
import { Sheet, SheetBody } from '../ui/Sheet';
import type { DrawnTeamProps } from './drawnTeamProps';
import { DrawSections } from './DrawSections';

export function SwapSheet({ view, team, onClose }: DrawnTeamProps): ReactNode {
  const { t } = useTranslation();
  const reorderDraw = useReorderDraw(view.tournament.id);
  const [otherTeamId, setOtherTeamId] = useState<string>();

  function swapTeams(otherTeam: TournamentTeam): void {
    const teamIds = view.tournament.teams.map(({ id }) => id);
    setOtherTeamId(otherTeam.id);
    reorderDraw.mutate({ teamIds: swapItems(teamIds, team.id, otherTeam.id) }, { onSuccess: onClose });
  }

  return (
    <Sheet
      isOpen
      title={t('draw.swap.title')}
      subtitle={t('draw.swap.hint', { team: team.name })}
      onClose={onClose}
    >
      <SheetBody>
        <DrawSections
          view={view}
          selectedTeamId={team.id}
          pendingTeamId={reorderDraw.isPending ? otherTeamId : undefined}
          onSelect={reorderDraw.isPending ? undefined : swapTeams}
        />
      </SheetBody>
    </Sheet>
  );
}
