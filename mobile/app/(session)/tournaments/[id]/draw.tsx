import { PRE_DRAW_STATUSES } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleQueryState } from '../../../../components/competition/ScheduleQueryState';
import { DrawOverview } from '../../../../components/draw/DrawOverview';
import { DrawPreparation } from '../../../../components/draw/DrawPreparation';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';

export default function DrawScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('draw.title')}>
      {(tournament) =>
        PRE_DRAW_STATUSES.includes(tournament.status) ? (
          <DrawPreparation tournament={tournament} />
        ) : (
          <ScheduleQueryState tournament={tournament}>
            {(schedule) => <DrawOverview {...schedule} />}
          </ScheduleQueryState>
        )
      }
    </TournamentScreenFrame>
  );
}
