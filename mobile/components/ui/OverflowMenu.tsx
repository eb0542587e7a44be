import type { ReactNode } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { type ActionMenuProps, ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** A header's button for rare and destructive actions, with the sheet that it opens. */
export function OverflowMenu(props: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={sheet.open} />
      <ActionSheet {...sheet.props} {...props} />
    </>
  );
}
