import { getCostShare, isSharePaid, type MatchParticipant, type MatchPayments } from '@cinque/core';
import type { ReactNode } from 'react';

import { usePayments, useSetPayment } from '../../hooks/matches/useMatches';
import { useTranslation } from '../../hooks/useTranslation';
import { formatEuros } from '../../utils/matchTexts';
import { PreviewCard } from '../matchForm/PreviewCard';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressSegments } from '../ui/ProgressSegments';
import { QueryState } from '../ui/QueryState';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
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
  return (
    <Sheet {...props} title={t('matchCost.payments')} subtitle={t('matchCost.paymentsHint')}>
      <PaymentsContent {...props} />
    </Sheet>
  );
}

function PaymentsContent(props: PaymentsSheetProps): ReactNode {
  const { id, participants } = props.match;
  return (
    <QueryState
      query={usePayments(id)}
      skeleton={<Skeleton cardHeights={[92]} rowCount={participants.length} />}
    >
      {(payments) => <PaymentList {...props} {...payments} />}
    </QueryState>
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
  const paidCount = payments.filter(({ hasPaid }) => hasPaid).length;
  const summary = t('matchCost.collected', {
    collected: formatEuros(payments.reduce((sum, { paidCents }) => sum + paidCents, 0)),
    total: formatEuros(costCents),
  });

  return (
    <SheetBody>
      <PreviewCard
        sport={match.sport}
        leading={<IconTile icon="wallet" tone="onDark" />}
        title={summary}
        subtitle={t('matchCost.paidCount', { paidCount, payerCount })}
      >
        <ProgressSegments isOnPitch filledCount={paidCount} totalCount={payerCount} label={summary} />
      </PreviewCard>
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
  const isPartlyPaid = paidCents > 0 && !hasPaid;
  const amount = formatEuros(hasPaid ? paidCents : shareCents);
  const remainder = t('matchCost.remainder', {
    paid: formatEuros(paidCents),
    owed: formatEuros(shareCents - paidCents),
  });

  return (
    <ParticipantCheckRow
      participant={participant}
      subtitle={isPartlyPaid ? remainder : undefined}
      detail={isPartlyPaid ? undefined : amount}
      isChecked={hasPaid}
      isLoading={setPayment.isPending}
      onPress={() => setPayment.mutate(!hasPaid)}
    />
  );
}
