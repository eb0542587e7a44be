import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/ui/Avatar';
import { Badge } from '../../../../components/ui/Badge';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { ListRow } from '../../../../components/ui/ListRow';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { VirtualCardList } from '../../../../components/ui/VirtualCardList';
import { useDocumentViews } from '../../../../hooks/documents/useDocuments';
import { useNow } from '../../../../hooks/useNow';
import { formatDateTime, getPhoneTimeZone } from '../../../../utils/dates';
import { getDisplayName, joinFacts } from '../../../../utils/text';

export default function DocumentViewsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useDocumentViews();

  return (
    <Screen title={t('documents.views')}>
      <QueryState query={query} skeleton={<Skeleton rowCount={4} />}>
        {(views) => (
          <VirtualCardList
            data={views}
            keyExtractor={(view) => String(view.id)}
            paging={query}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="eye-off-outline"
                title={t('documents.noViews')}
                message={t('documents.noViewsHint')}
              />
            }
            renderRow={(item) => (
              <ListRow
                title={getDisplayName(item.viewer)}
                subtitle={joinFacts(
                  formatDateTime(item.viewedAt, getPhoneTimeZone(), now),
                  item.tournamentName,
                )}
                leading={<Avatar user={item.viewer} />}
                trailing={<Badge label={t(`documents.viewedPart.${item.part}`)} />}
                onPress={() => router.push(`/players/${item.viewer.id}`)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
