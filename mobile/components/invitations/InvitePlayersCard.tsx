import type { ReactNode } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { InviteSheet, type InviteSubject } from './InviteSheet';

/** Opens the Invite sheet. Only a member of the target can invite. */
export function InvitePlayersCard(subject: InviteSubject): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ListCard>
        <ListRow
          title={t('invitations.title')}
          subtitle={t('invitations.entryHint')}
          leading={<IconTile icon="person-add" />}
          onPress={sheet.open}
        />
      </ListCard>
      <InviteSheet {...sheet.props} {...subject} />
    </>
  );
}
