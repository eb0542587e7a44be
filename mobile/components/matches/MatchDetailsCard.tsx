import { findUserParticipant } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { CostRow } from './CostRow';
import type { MatchProps } from './matchProps';

/** The facts that a plain match lacks: a host who does not play, a cost and a weekly series. */
export function MatchDetailsCard({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { host, repeatsWeekly } = match;
  const isHostPlaying = findUserParticipant(match, host.id) !== undefined;
  const costCents = match.status === 'cancelled' ? null : match.costCents;
  if (isHostPlaying && costCents === null && !repeatsWeekly) {
    return null;
  }

  return (
    <ListCard>
      {!isHostPlaying && (
        <ListRow
          title={getDisplayName(host)}
          subtitle={t('matchPlayers.hostNotPlaying')}
          leading={<Avatar user={host} size={44} />}
          onPress={() => router.push(`/players/${host.id}`)}
        />
      )}
      {costCents !== null && <CostRow match={match} costCents={costCents} />}
      {repeatsWeekly && (
        <ListRow
          title={t('matchSeries.repeats')}
          subtitle={t('matchSeries.repeatsHint')}
          leading={<IconTile icon="repeat" tone="accent" />}
        />
      )}
    </ListCard>
  );
}
