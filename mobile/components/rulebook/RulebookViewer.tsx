import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { getMediaSource } from '../../services/media';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export function RulebookViewer({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const services = useSession();
  const { PdfView } = services.adapters.pdfViewer;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollBody>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('rulebook.openFailed')}
          message={t('rulebook.openFailedHint')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <View className="flex-1">
      <PdfView
        source={getMediaSource(services, mediaKey)}
        loadingIndicator={<Spinner />}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setHasFailed(true)}
      />
      {position && (
        <View className="absolute right-3 top-3 rounded-full bg-overlay/70 px-3 py-1.5">
          <Text variant="caption" weight="semibold" color="on-dark" isTabular>
            {t('rulebook.page', position)}
          </Text>
        </View>
      )}
    </View>
  );
}
