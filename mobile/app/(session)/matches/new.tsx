import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CreateMatchForm } from '../../../components/matchForm/CreateMatchForm';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useAccount } from '../../../hooks/account/useAccount';
import { useHome } from '../../../hooks/home/useHome';
import { useMatch } from '../../../hooks/matches/useMatches';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { getNewMatchValues, getPlayAgainValues } from '../../../utils/matchForm';

const FORM_SKELETON = <Skeleton cardHeights={[60, 72, 88, 72, 72, 72]} />;

export default function NewMatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { previousMatchId } = useLocalSearchParams<{ previousMatchId?: string }>();

  return (
    <Screen title={t('matchForm.createTitle')}>
      {previousMatchId === undefined ? <NewMatchForm /> : <PlayAgainForm previousMatchId={previousMatchId} />}
    </Screen>
  );
}

function NewMatchForm(): ReactNode {
  const { visibility } = useLocalSearchParams<{ visibility?: string }>();
  const homeQuery = useHome();
  const accountQuery = useAccount();
  const now = useNow();

  return (
    <QueryState query={homeQuery} skeleton={FORM_SKELETON}>
      {(home) => (
        <QueryState query={accountQuery} skeleton={FORM_SKELETON}>
          {(account) => (
            <CreateMatchForm
              defaultValues={{
                ...getNewMatchValues(home, account, now),
                ...(visibility === 'public' && { visibility }),
              }}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

function PlayAgainForm({ previousMatchId }: { previousMatchId: string }): ReactNode {
  const matchQuery = useMatch(previousMatchId);
  const now = useNow();

  return (
    <QueryState query={matchQuery} skeleton={FORM_SKELETON}>
      {(match) => (
        <CreateMatchForm defaultValues={getPlayAgainValues(match, now)} previousMatchId={match.id} />
      )}
    </QueryState>
  );
}
