import type { IdentityDocuments } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { DocumentPhotoViewer } from './DocumentPhotoViewer';

/** The details of a document. Its photo is fetched only on request. */
export function DocumentCard({ documents }: { documents: IdentityDocuments }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const photoViewer = useDisclosure();

  return (
    <>
      <ListCard>
        <ListRow
          title={t(`documents.typeNames.${documents.documentType}`)}
          subtitle={t('documents.updated', { time: formatRelativeTime(documents.updatedAt, now) })}
          leading={<IconTile icon="id-card" tone="accent" />}
          trailing={<Badge tone="success" icon="lock-closed" label={t('documents.encrypted')} />}
        />
        <View className="gap-4 p-4">
          <DocumentValue label={t('documents.number')} value={documents.documentNumber} />
          <DocumentValue label={t('documents.taxCode')} value={documents.taxCode} />
        </View>
        <ListRow title={t('documents.showPhoto')} icon="image-outline" onPress={photoViewer.open} />
      </ListCard>
      <DocumentPhotoViewer {...photoViewer.props} imageKey={documents.imageKey} />
    </>
  );
}

function DocumentValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <Text variant="section" isTabular style={{ letterSpacing: 1.5 }}>
        {value}
      </Text>
    </View>
  );
}
