import { DEFAULT_SPORT, type IdentityDocuments } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { IconTile } from '../ui/IconTile';
import { PitchCard } from '../ui/PitchCard';
import { PitchCardAction } from '../ui/PitchCardAction';
import { Text } from '../ui/Text';
import { DocumentPhotoViewer } from './DocumentPhotoViewer';
import { DOCUMENT_TYPE_ICONS } from './documentTypeIcons';

/** The details of a document. Its photo is fetched only on request. */
export function DocumentCard({ documents }: { documents: IdentityDocuments }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const photoViewer = useDisclosure();

  return (
    <>
      <PitchCard>
        <CourtBackdrop sport={DEFAULT_SPORT} />
        <View className="gap-4 p-4">
          <View className="flex-row items-start justify-between">
            <IconTile icon={DOCUMENT_TYPE_ICONS[documents.documentType]} tone="onDark" />
            <Badge tone="onDark" icon="lock-closed" label={t('documents.encrypted')} />
          </View>
          <View>
            <Text variant="title" color="on-dark">
              {t(`documents.typeNames.${documents.documentType}`)}
            </Text>
            <Text variant="meta" color="pitch-text">
              {t('documents.updated', { time: formatRelativeTime(documents.updatedAt, now) })}
            </Text>
          </View>
          <DocumentValue label={t('documents.number')} value={documents.documentNumber} />
          <DocumentValue label={t('documents.taxCode')} value={documents.taxCode} />
        </View>
        <PitchCardAction icon="image-outline" title={t('documents.showPhoto')} onPress={photoViewer.open} />
      </PitchCard>
      <DocumentPhotoViewer {...photoViewer.props} imageKey={documents.imageKey} />
    </>
  );
}

function DocumentValue({ label, value }: { label: string; value: string }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View accessible className="gap-1">
      <Text variant="label" color="pitch-text">
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'input' : 'section'}
        weight="bold"
        color="on-dark"
        isTabular
        style={{ letterSpacing: isNarrow ? 0.5 : 1.5 }}
      >
        {value}
      </Text>
    </View>
  );
}
