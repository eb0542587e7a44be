import { getCostShare, type MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePayments, useSetPayment } from '../../hooks/matches/useMatches';
import { formatEuros } from '../../utils/matchTexts';
import { ListCard } from '../ui/Card';
import { ProgressSegments } from '../ui/ProgressSegments';
import { QueryState } from '../ui/QueryState';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import type { MatchSheetProps } from './matchProps';
import { ParticipantCheckRow } from './ParticipantCheckRow';

interface PaymentsSheetProps extends MatchSheetProps {
  costCents: number;
  payerCount: number;
}

interface Payment {
  participant: MatchParticipant;
  shareCents: number;
  hasPaid: boolean;
}

/** The host's private list of who has paid their share. */
export function PaymentsSheet(props: PaymentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const paymentsQuery = usePayments(props.match.id);

  return (
    <Sheet {...props} title={t('matchCost.payments')} subtitle={t('matchCost.paymentsHint')}>
      <QueryState query={paymentsQuery} skeleton={<Skeleton rowCount={4} />}>
        {({ paidParticipantIds }) => <PaymentList {...props} paidParticipantIds={paidParticipantIds} />}
      </QueryState>
    </Sheet>
  );
}

function PaymentList({
  match,
  costCents,
  payerCount,
  paidParticipantIds,
}: PaymentsSheetProps & { paidParticipantIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const payments = match.participants.map((participant, index) => ({
    participant,
    shareCents: getCostShare(costCents, payerCount, index),
    hasPaid: paidParticipantIds.includes(participant.id),
  }));
  const completedPayments = payments.filter(({ hasPaid }) => hasPaid);
  const summary = t('matchCost.collected', {
    collected: formatEuros(completedPayments.reduce((sum, { shareCents }) => sum + shareCents, 0)),
    total: formatEuros(costCents),
  });

  return (
    <SheetBody>
      <View className="gap-2">
        <Text weight="semibold" aria-live="polite">
          {summary}
        </Text>
        <ProgressSegments filledCount={completedPayments.length} totalCount={payerCount} label={summary} />
      </View>
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.participant.id} matchId={match.id} {...payment} />
        ))}
      </ListCard>
    </SheetBody>
  );
}

function PaymentRow({ matchId, participant, shareCents, hasPaid }: Payment & { matchId: string }): ReactNode {
  const setPayment = useSetPayment(matchId, participant.id);
  return (
    <ParticipantCheckRow
      participant={participant}
      detail={formatEuros(shareCents)}
      isChecked={hasPaid}
      isLoading={setPayment.isPending}
      onPress={() => setPayment.mutate(!hasPaid)}
    />
  );
}
