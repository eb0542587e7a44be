import { findUserTeam, foldSearchText, type TournamentDetail, type UserSummary } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useAppointOrganizer, useOrganizerCandidates } from '../../hooks/tournaments/useOrganizers';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { VirtualCardList } from '../ui/VirtualCardList';

export function AppointOrganizerSheet({
  tournament,
  title,
  ...sheetProps
}: DisclosureProps & { tournament: TournamentDetail; title?: string }): ReactNode {
  const { t } = useTranslation();
  const appointOrganizer = useAppointOrganizer(tournament.id);
  const [candidate, setCandidate] = useState<UserSummary | null>(null);

  function closeAll(): void {
    setCandidate(null);
    sheetProps.onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        isFullHeight
        title={title ?? t('organizers.appoint')}
        subtitle={t('organizers.candidatesHint')}
      >
        <CandidateSearch tournament={tournament} onSelect={setCandidate} />
      </Sheet>
      {candidate && (
        <ConfirmDialog
          isOpen
          title={t('organizers.appointTitle', { name: candidate.displayName })}
          message={t(tournament.isOfficial ? 'organizers.officialRights' : 'organizers.rights')}
          confirmLabel={t('organizers.appointConfirm')}
          isLoading={appointOrganizer.isPending}
          onClose={() => setCandidate(null)}
          onConfirm={() => appointOrganizer.mutate(candidate.id, { onSuccess: closeAll })}
        />
      )}
    </>
  );
}

function CandidateSearch({
  tournament,
  onSelect,
}: {
  tournament: TournamentDetail;
  onSelect: (user: UserSummary) => void;
}): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useShareInvite();
  const query = useOrganizerCandidates(tournament.id);
  const [searchText, setSearchText] = useState('');
  const users =
    query.data?.filter((user) => foldSearchText(user.displayName).includes(foldSearchText(searchText))) ?? [];

  return (
    <>
      <View className="px-4 pt-2">
        <SearchField label={t('organizers.search')} value={searchText} onChange={setSearchText} />
      </View>
      <QueryState query={query} skeleton={<Skeleton rowCount={5} />}>
        {() => (
          <VirtualCardList
            data={users}
            keyExtractor={(user) => user.id}
            renderRow={(item) => (
              <ListRow
                title={item.displayName}
                subtitle={findUserTeam(tournament, item.id)?.name}
                leading={<Avatar user={item} />}
                onPress={() => onSelect(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={t('organizers.noCandidates')}
                message={t('organizers.noCandidatesHint')}
              >
                <Button
                  variant="secondary"
                  icon="share-outline"
                  label={t('invites.share')}
                  onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
                />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </>
  );
}
