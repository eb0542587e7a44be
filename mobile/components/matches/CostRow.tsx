import { getCostShare, getPayerCount } from '@cinque/core';
import type { ReactNode } from 'react';

import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useSession } from '../../hooks/session/useSession';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCostSplit, formatEuros } from '../../utils/matchTexts';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import type { MatchProps } from './matchProps';
import { PaymentsSheet } from './PaymentsSheet';

export function CostRow({ match, costCents }: MatchProps & { costCents: number }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { now, isHost, isPlaying } = useMatchViewer(match);
  const paymentsSheet = useDisclosure();

  const payerCount = getPayerCount(match, now);
  const payerIndex = isPlaying ? match.participants.findIndex(({ user }) => user?.id === userId) : 0;
  const amount = formatEuros(getCostShare(costCents, payerCount, payerIndex));

  return (
    <>
      <ListRow
        title={t(isPlaying ? 'matchCost.ownShare' : 'matchCost.each', { amount })}
        subtitle={formatCostSplit(costCents, payerCount)}
        leading={<IconTile icon="wallet-outline" tone="success" />}
        action={isHost && <TextButton label={t('matchCost.payments')} onPress={paymentsSheet.open} />}
      />
      {isHost && (
        <PaymentsSheet {...paymentsSheet.props} match={match} costCents={costCents} payerCount={payerCount} />
      )}
    </>
  );
}
