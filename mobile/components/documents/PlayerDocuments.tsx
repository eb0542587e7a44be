import type { TournamentDetail, UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayerDocuments } from '../../hooks/documents/useDocuments';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { navigateBack } from '../../utils/navigation';
import { getDisplayName } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { DocumentCard } from './DocumentCard';

const SKELETON = <Skeleton cardHeights={[64, 320]} />;

/** An organizer's view of one player's documents. They leave the screen as soon as the player stops sharing. */
export function PlayerDocuments({
  tournament,
  playerId,
}: {
  tournament: TournamentDetail;
  playerId: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRegistrations(tournament);
  const player = query.data
    ?.flatMap(({ name, squad }) => squad.map((member) => ({ ...member, teamName: name })))
    .find((member) => member.user.id === playerId);

  return (
    <QueryState query={query} skeleton={SKELETON}>
      {() =>
        player?.documentStatus === 'shared' ? (
          <SharedDocuments tournamentId={tournament.id} user={player.user} teamName={player.teamName} />
        ) : (
          <ScrollBody>
            <EmptyState icon="lock-closed-outline" title={t('errors.DOCUMENTS_NOT_ACCESSIBLE')}>
              <Button variant="secondary" label={t('documents.backToTeam')} onPress={navigateBack} />
            </EmptyState>
          </ScrollBody>
        )
      }
    </QueryState>
  );
}

function SharedDocuments({
  tournamentId,
  user,
  teamName,
}: {
  tournamentId: string;
  user: UserSummary;
  teamName: string;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const query = usePlayerDocuments(tournamentId, user.id);

  return (
    <QueryState query={query} skeleton={SKELETON}>
      {(documents) => (
        <ScrollBody>
          <View className="flex-row items-center gap-4 pb-1">
            <ProfileLink user={user}>
              <Avatar user={user} size={60} />
            </ProfileLink>
            <View className="flex-1">
              <Text role="heading" variant={isNarrow ? 'section' : 'title'}>
                {getDisplayName(user)}
              </Text>
              <Text color="foreground-secondary">{teamName}</Text>
            </View>
          </View>
          <DocumentCard documents={documents} />
          <Notice icon="eye-outline" message={t('documents.readIsLogged')} />
        </ScrollBody>
      )}
    </QueryState>
  );
}
