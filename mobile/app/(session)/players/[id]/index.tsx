import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlayerMenu } from '../../../../components/players/PlayerMenu';
import { ProfileContent } from '../../../../components/players/ProfileContent';
import { Screen } from '../../../../components/ui/Screen';
import { usePlayerProfile } from '../../../../hooks/players/usePlayerProfile';
import { useSession } from '../../../../hooks/session/useSession';
import { useTranslation } from '../../../../hooks/useTranslation';
import { getAccessibleData } from '../../../../services/requestError';

export default function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useSession();
  const query = usePlayerProfile(id);
  const player = getAccessibleData(query);

  return (
    <Screen
      title={t('players.title')}
      action={player && player.id !== userId && <PlayerMenu player={player} />}
    >
      <ProfileContent query={query} />
    </Screen>
  );
}
