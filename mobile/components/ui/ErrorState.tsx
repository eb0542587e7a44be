import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { isRefusal } from '../../services/requestError';
import { navigateToStart } from '../../utils/navigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** A failed read: Try again for a network or server error, and the reason with a way onward for a refusal. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const reason = describeError(error);
  useAnnouncement(reason);

  return (
    <View className="grow px-4">
      {isRefusal(error) ? (
        <EmptyState icon="lock-closed-outline" title={reason}>
          <Button variant="secondary" label={t('common.goHome')} onPress={navigateToStart} />
        </EmptyState>
      ) : (
        <EmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} message={reason}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      )}
    </View>
  );
}
