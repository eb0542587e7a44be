import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnMatchList } from '../../../components/matches/OwnMatchList';
import { selectPage } from '../../../components/ui/PagedScreen';
import { PageTabs } from '../../../components/ui/PageTabs';
import { Screen } from '../../../components/ui/Screen';
import { useTranslation } from '../../../hooks/useTranslation';

const PERIODS = ['upcoming', 'past'] as const;

export default function OwnMatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const period = tab === 'past' ? 'past' : 'upcoming';
  const tabs = PERIODS.map((value) => ({ value, label: t(`matchList.${value}.tab`) }));

  return (
    <Screen
      title={t('matchList.title')}
      subheader={<PageTabs tabs={tabs} value={period} onChange={selectPage} />}
    >
      <OwnMatchList key={period} period={period} />
    </Screen>
  );
}
