import type { Rulebook } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { useSetRulebook } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
import { getMediaSource } from '../../services/media';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface RulebookViewerProps {
  tournamentId: string;
  rulebook: Rulebook;
  canEdit: boolean;
}

export function RulebookViewer({ tournamentId, rulebook, canEdit }: RulebookViewerProps): ReactNode {
  const { t } = useTranslation();
  const services = useSession();
  const { PdfView } = services.adapters.pdfViewer;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const setRulebook = useSetRulebook(tournamentId);

  function handlePageChange(pageNumber: number, pageCount: number): void {
    // Only the viewer knows the page count, so an organizer's first view of a new file stores it.
    if (canEdit && position === null && rulebook.pageCount === null) {
      setRulebook.mutate({ ...rulebook, pageCount });
    }
    setPosition({ pageNumber, pageCount });
  }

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
        source={getMediaSource(services, rulebook.key)}
        loadingIndicator={<Spinner />}
        onPageChange={handlePageChange}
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
