import type { ReactNode } from 'react';

import { CalendarLink } from '../../../components/calendar/CalendarLink';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { Button } from '../../../components/ui/Button';
import { ListCard } from '../../../components/ui/Card';
import { FeatureCard } from '../../../components/ui/FeatureCard';
import { Footer } from '../../../components/ui/Footer';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useCalendarFeed, useSubscribeToCalendarFeed } from '../../../hooks/calendar/useCalendarFeed';
import { useTranslation } from '../../../hooks/useTranslation';

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const feedQuery = useCalendarFeed();
  const subscribeToFeed = useSubscribeToCalendarFeed();

  return (
    <Screen title={t('calendar.title')}>
      <QueryState query={feedQuery} skeleton={<Skeleton cardHeights={[212, 160]} />}>
        {({ url }) => (
          <>
            <ScrollBody>
              <FeatureCard icon="calendar" title={t('calendar.headline')} message={t('calendar.intro')}>
                <WeekStrip />
              </FeatureCard>
              {url === null ? (
                <ListCard>
                  <ListRow
                    icon="sync"
                    title={t('calendar.updatesTitle')}
                    subtitle={t('calendar.updatesHint')}
                  />
                  <ListRow
                    icon="lock-closed-outline"
                    title={t('calendar.accessTitle')}
                    subtitle={t('calendar.accessHint')}
                  />
                </ListCard>
              ) : (
                <CalendarLink url={url} />
              )}
            </ScrollBody>
            <Footer>
              <Button
                icon="calendar-outline"
                label={t('calendar.subscribe')}
                isLoading={subscribeToFeed.isPending}
                onPress={subscribeToFeed.mutate}
              />
            </Footer>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
