import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinByCodeField } from '../../../components/invites/JoinByCodeField';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen isRoot title="Cinque">
      <ScrollBody>
        <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
          <JoinByCodeField />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
