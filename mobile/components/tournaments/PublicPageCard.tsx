import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Opens or shares the web page of a public tournament. */
export function PublicPageCard({
  tournament: { name, publicPageUrl: url },
}: {
  tournament: TournamentDetail;
}): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { textSharing } = useAdapters();
  if (url === null) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        title={t('publicPage.title')}
        subtitle={t('publicPage.hint')}
        leading={<IconTile icon="globe-outline" tone="accent" />}
        action={
          <IconButton
            isOutlined
            icon="share-outline"
            label={t('publicPage.share')}
            onPress={() => void textSharing.shareText(t('publicPage.shareMessage', { name, url }))}
          />
        }
        onPress={() => openLink(url)}
      />
    </ListCard>
  );
}
