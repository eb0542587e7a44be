import { PRE_DRAW_STATUSES } from '@cinque/core';
import type { ReactNode } from 'react';

import { ScheduleQueryState } from '../../../../components/competition/ScheduleQueryState';
import { DrawMenu } from '../../../../components/draw/DrawMenu';
import { DrawOverview } from '../../../../components/draw/DrawOverview';
import { DrawPreparation } from '../../../../components/draw/DrawPreparation';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function DrawScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame
      isForOrganizers
      title={t('draw.title')}
      renderAction={(tournament) => tournament.status === 'running' && <DrawMenu tournament={tournament} />}
    >
      {(tournament) =>
        PRE_DRAW_STATUSES.includes(tournament.status) ? (
          <DrawPreparation tournament={tournament} />
        ) : (
          <ScheduleQueryState tournament={tournament} skeleton={<Skeleton cardHeights={[64, 224, 224]} />}>
            {(schedule) => <DrawOverview {...schedule} />}
          </ScheduleQueryState>
        )
      }
    </TournamentScreenFrame>
  );
}
