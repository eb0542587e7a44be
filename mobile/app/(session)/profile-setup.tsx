import type { ReactNode } from 'react';

import { ProfileForm } from '../../components/account/ProfileForm';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { TextButton } from '../../components/ui/TextButton';
import { useAccount, useProfileCompletion } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const signOut = useSignOut();
  useProfileCompletion();

  return (
    <Screen
      isRoot
      title={t('profile.setupTitle')}
      action={
        <TextButton
          label={t('settings.signOut')}
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
    >
      <QueryState query={accountQuery} skeleton={<Skeleton cardHeights={[114, 72, 140, 72]} />}>
        {(account) => <ProfileForm account={account} submitLabel={t('profile.start')} />}
      </QueryState>
    </Screen>
  );
}
