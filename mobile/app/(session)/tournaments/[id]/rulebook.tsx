import { ACTIVE_TOURNAMENT_STATUSES, isOrganizer, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { RemoveRulebookButton, RulebookUploadFooter } from '../../../../components/rulebook/RulebookActions';
import { RulebookViewer } from '../../../../components/rulebook/RulebookViewer';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { ScrollBody } from '../../../../components/ui/ScrollBody';
import { useSession } from '../../../../hooks/session/useSession';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function RulebookScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();

  function canEdit(tournament: TournamentDetail): boolean {
    return isOrganizer(tournament, userId) && ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status);
  }

  return (
    <TournamentScreenFrame
      title={t('rulebook.title')}
      renderAction={(tournament) =>
        tournament.rulebook && canEdit(tournament) && <RemoveRulebookButton tournament={tournament} />
      }
    >
      {(tournament) => (
        <>
          {tournament.rulebook ? (
            <RulebookViewer
              key={tournament.rulebook.key}
              tournamentId={tournament.id}
              rulebook={tournament.rulebook}
              canEdit={canEdit(tournament)}
            />
          ) : (
            <ScrollBody>
              <EmptyState
                icon="document-text-outline"
                title={t('rulebook.emptyTitle')}
                message={t(canEdit(tournament) ? 'rulebook.emptyForOrganizer' : 'rulebook.empty')}
              />
            </ScrollBody>
          )}
          {canEdit(tournament) && <RulebookUploadFooter tournament={tournament} />}
        </>
      )}
    </TournamentScreenFrame>
  );
}
