import type { ReactNode } from 'react';

import { useExportAccount } from '../../hooks/account/useAccountData';
import { useTranslation } from '../../hooks/useTranslation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const exportAccount = useExportAccount();

  return (
    <ListRow
      leading={<IconTile icon="download" tone="accent" />}
      title={t('settings.export')}
      subtitle={t(exportAccount.isPending ? 'settings.exportPending' : 'settings.exportHint')}
      trailing={exportAccount.isPending ? <Spinner /> : null}
      onPress={exportAccount.mutate}
    />
  );
}
