import type { Registration, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useTranslation } from '../../hooks/useTranslation';
import { RegistrationRow } from '../registrations/RegistrationRow';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { VirtualCardList } from '../ui/VirtualCardList';

const STATUSES = ['shared', 'not_shared', 'missing'] as const;

/** The teams whose documents are needed, those with the most outstanding first. */
export function DocumentReview({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useRegistrations(tournament);
  const registrations = (query.data ?? [])
    .filter(({ squad }) => squad.some((member) => member.documentStatus))
    .sort((first, second) => countOutstanding(second) - countOutstanding(first));

  return (
    <QueryState query={query} skeleton={<Skeleton cardHeights={[176]} rowCount={6} />}>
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
  const completeCount = registrations.filter((registration) => countOutstanding(registration) === 0).length;
  const title = t('documents.completeTeams', { completeCount, count: registrations.length });

  return (
    <View className="gap-3">
      <PitchCard>
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon="shield-checkmark" tone="onDark" />
            <Text role="heading" variant="section" color="on-dark" className="flex-1">
              {title}
            </Text>
          </View>
          <ProgressSegments
            isOnPitch
            label={title}
            filledCount={completeCount}
            totalCount={registrations.length}
          />
        </View>
        <View className="flex-row border-t border-on-dark/10 bg-overlay/25 py-3">
          {STATUSES.map((status) => (
            <StatTile
              key={status}
              isOnPitch
              label={t(`documents.status.${status}`)}
              count={members.filter((member) => member.documentStatus === status).length}
            />
          ))}
        </View>
      </PitchCard>
      <Section title={t('tournamentTabs.teams')} detail={registrations.length} />
    </View>
  );
}

function countOutstanding({ squad }: Registration): number {
  return squad.filter((member) => member.documentStatus !== 'shared').length;
}
