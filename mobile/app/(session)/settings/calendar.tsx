import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarFeedDetails } from '../../../components/calendar/CalendarFeedDetails';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useCalendarFeed, useEnableCalendarFeed } from '../../../hooks/calendar/useCalendarFeed';

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const feedQuery = useCalendarFeed();
  const enableFeed = useEnableCalendarFeed();

  return (
    <Screen title={t('calendar.title')}>
      <QueryState query={feedQuery} skeleton={<Skeleton cardHeights={[170, 120, 110]} />}>
        {({ url }) =>
          url === null ? (
            <ScrollBody>
              <EmptyState icon="calendar" title={t('calendar.headline')} message={t('calendar.intro')}>
                <Button
                  label={t('calendar.enable')}
                  isLoading={enableFeed.isPending}
                  onPress={enableFeed.mutate}
                />
              </EmptyState>
            </ScrollBody>
          ) : (
            <CalendarFeedDetails url={url} />
          )
        }
      </QueryState>
    </Screen>
  );
}
