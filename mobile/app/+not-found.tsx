import type { ReactNode } from 'react';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useTranslation } from '../hooks/useTranslation';
import { navigateToStart } from '../utils/navigation';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Cinque">
      <ScrollBody>
        <EmptyState icon="help" title={t('common.notFound')} message={t('common.notFoundHint')}>
          <Button label={t('common.goHome')} onPress={navigateToStart} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
