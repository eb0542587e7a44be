import { getCostShare, isSharePaid, type MatchParticipant, type MatchPayments } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePayments, useSetPayment } from '../../hooks/matches/useMatches';
import { formatEuros } from '../../utils/matchTexts';
import { ListCard } from '../ui/Card';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { IconTile } from '../ui/IconTile';
import { PitchCard } from '../ui/PitchCard';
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
  paidCents: number;
  hasPaid: boolean;
}

/** The host's private list of who has paid their share. */
export function PaymentsSheet(props: PaymentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const paymentsQuery = usePayments(props.match.id);

  return (
    <Sheet {...props} title={t('matchCost.payments')} subtitle={t('matchCost.paymentsHint')}>
      <QueryState query={paymentsQuery} skeleton={<Skeleton rowCount={4} />}>
        {(payments) => <PaymentList {...props} {...payments} />}
      </QueryState>
    </Sheet>
  );
}

function PaymentList({
  match,
  costCents,
  payerCount,
  paidCentsById,
}: PaymentsSheetProps & MatchPayments): ReactNode {
  const { t } = useTranslation();
  const payments = match.participants.map((participant, index) => {
    const paidCents = paidCentsById[participant.id] ?? 0;
    return {
      participant,
      shareCents: getCostShare(costCents, payerCount, index),
      paidCents,
      hasPaid: isSharePaid(costCents, payerCount, paidCents),
    };
  });
  const completedPayments = payments.filter(({ hasPaid }) => hasPaid);
  const summary = t('matchCost.collected', {
    collected: formatEuros(payments.reduce((sum, { paidCents }) => sum + paidCents, 0)),
    total: formatEuros(costCents),
  });

  return (
    <SheetBody>
      <PitchCard className="gap-4 p-4">
        <CourtBackdrop sport={match.sport} />
        <View className="flex-row items-center gap-3">
          <IconTile icon="wallet" tone="onDark" />
          <Text variant="title" color="on-dark" aria-live="polite" className="flex-1">
            {summary}
          </Text>
        </View>
        <ProgressSegments
          isOnPitch
          filledCount={completedPayments.length}
          totalCount={payerCount}
          label={summary}
        />
      </PitchCard>
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.participant.id} matchId={match.id} {...payment} />
        ))}
      </ListCard>
    </SheetBody>
  );
}

function PaymentRow({
  matchId,
  participant,
  shareCents,
  paidCents,
  hasPaid,
}: Payment & { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const setPayment = useSetPayment(matchId, participant.id);
  const remainder = t('matchCost.remainder', {
    paid: formatEuros(paidCents),
    owed: formatEuros(shareCents - paidCents),
  });

  return (
    <ParticipantCheckRow
      participant={participant}
      subtitle={paidCents > 0 && !hasPaid ? remainder : undefined}
      detail={formatEuros(hasPaid ? paidCents : shareCents)}
      isChecked={hasPaid}
      isLoading={setPayment.isPending}
      onPress={() => setPayment.mutate(!hasPaid)}
    />
  );
}
