import type { ReactNode } from 'react';

import { ProfileForm } from '../../../components/account/ProfileForm';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useAccount } from '../../../hooks/account/useAccount';
import { useTranslation } from '../../../hooks/useTranslation';
import { navigateBack } from '../../../utils/navigation';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  return (
    <Screen title={t('profile.editTitle')}>
      <QueryState query={accountQuery} skeleton={<Skeleton cardHeights={[114, 72, 140, 72]} />}>
        {(account) => <ProfileForm account={account} submitLabel={t('common.save')} onSaved={navigateBack} />}
      </QueryState>
    </Screen>
  );
}
