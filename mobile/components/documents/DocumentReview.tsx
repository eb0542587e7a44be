import type { Registration, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { RegistrationRow } from '../registrations/RegistrationRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StatTile } from '../ui/StatTile';
import { VirtualCardList } from '../ui/VirtualCardList';

const TOTALS = [
  { status: 'shared', color: 'success-text' },
  { status: 'not_shared', color: 'foreground' },
  { status: 'missing', color: 'warning-text' },
] as const;

/** The teams whose documents are needed, those with the most outstanding first. */
export function DocumentReview({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useRegistrations(tournament);
  const registrations = (query.data ?? [])
    .filter(({ squad }) => squad.some((member) => member.documentStatus))
    .sort((first, second) => countOutstanding(second) - countOutstanding(first));

  return (
    <QueryState query={query} skeleton={<Skeleton cardHeights={[84]} rowCount={6} />}>
      {() => (
        <VirtualCardList
          data={registrations}
          keyExtractor={(registration) => registration.id}
          onRefresh={query.refetch}
          ListHeaderComponent={
            registrations.length > 0 ? <ReviewHeader registrations={registrations} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="id-card-outline"
              title={t('registrations.emptyTitle')}
              message={t('documents.reviewEmpty')}
            />
          }
          renderRow={(item) => (
            <RegistrationRow
              tournament={tournament}
              registration={item}
              hasStatus={item.status === 'pending'}
            />
          )}
        />
      )}
    </QueryState>
  );
}

function ReviewHeader({ registrations }: { registrations: Registration[] }): ReactNode {
  const { t } = useTranslation();
  const members = registrations.flatMap((registration) => registration.squad);

  return (
    <View className="gap-3">
      <Card className="flex-row gap-2">
        {TOTALS.map(({ status, color }) => (
          <StatTile
            key={status}
            label={t(`documents.status.${status}`)}
            count={members.filter((member) => member.documentStatus === status).length}
            countColor={color}
          />
        ))}
      </Card>
      <Section title={t('tournamentTabs.teams')} detail={registrations.length} />
    </View>
  );
}

function countOutstanding({ squad }: Registration): number {
  return squad.filter((member) => member.documentStatus !== 'shared').length;
}
