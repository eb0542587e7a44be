import { PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../ui/ListRow';

export function DrawRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('draw.row')}
      subtitle={t(PRE_DRAW_STATUSES.includes(tournament.status) ? 'draw.notDrawn' : 'draw.rowHint')}
      icon="shuffle"
      onPress={() => router.push(`/tournaments/${tournament.id}/draw`)}
    />
  );
}
