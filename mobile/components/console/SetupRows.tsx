import type { TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { describeRulebook, joinNames } from '../../utils/tournamentTexts';
import { ListRow } from '../ui/ListRow';

export function DocumentsRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('documents.review')}
      subtitle={t('documents.reviewHint')}
      icon="id-card-outline"
      onPress={() => router.push(`/tournaments/${tournament.id}/documents`)}
    />
  );
}

export function RulebookRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('rulebook.title')}
      subtitle={tournament.rulebook ? describeRulebook(tournament.rulebook) : t('rulebook.none')}
      icon="document-text-outline"
      onPress={() => router.push(`/tournaments/${tournament.id}/rulebook`)}
    />
  );
}

export function OrganizersRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const otherNames = tournament.organizers.filter((organizer) => organizer.id !== userId).map(getDisplayName);

  return (
    <ListRow
      title={t('organizers.coOrganizers')}
      subtitle={
        otherNames.length === 0 ? t('organizers.onlyYou') : joinNames([t('organizers.you'), ...otherNames])
      }
      icon="people-outline"
      onPress={() => router.push(`/tournaments/${tournament.id}/organizers`)}
    />
  );
}
