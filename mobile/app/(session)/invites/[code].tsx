import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { getTargetHref, useInviteTarget } from '../../../hooks/invites/useInvites';
import { useTranslation } from '../../../hooks/useTranslation';

export default function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const targetQuery = useInviteTarget(code);

  return (
    <Screen title={t('invites.title')}>
      <QueryState query={targetQuery} skeleton={<Skeleton cardHeights={[56, 256]} rowCount={3} />}>
        {(target) => <Redirect href={getTargetHref(target)} />}
      </QueryState>
    </Screen>
  );
}
