import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlayerDocuments } from '../../../../../components/documents/PlayerDocuments';
import { TournamentScreenFrame } from '../../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../../hooks/useTranslation';

export default function PlayerDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return (
    <TournamentScreenFrame isForOrganizers title={t('documents.reviewTitle')}>
      {(tournament) => <PlayerDocuments tournament={tournament} playerId={playerId} />}
    </TournamentScreenFrame>
  );
}
