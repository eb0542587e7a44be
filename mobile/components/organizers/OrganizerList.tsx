import { ACTIVE_TOURNAMENT_STATUSES, type TournamentDetail, type UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useRemoveOrganizer } from '../../hooks/tournaments/useOrganizers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { TrophyBanner } from '../tournaments/TrophyBanner';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { AppointOrganizerSheet } from './AppointOrganizerSheet';
import { OrganizerRights } from './OrganizerRights';

export function OrganizerList({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const appointSheet = useDisclosure();

  return (
    <>
      <ScrollBody>
        <TrophyBanner
          title={tournament.name}
          subtitle={t('organizers.count', { count: tournament.organizers.length })}
        />
        <ListCard>
          {tournament.organizers.map((organizer) => (
            <OrganizerRow key={organizer.id} tournament={tournament} organizer={organizer} />
          ))}
        </ListCard>
        <OrganizerRights isOfficial={tournament.isOfficial} />
      </ScrollBody>
      {ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && (
        <Footer>
          <Button icon="person-add-outline" label={t('organizers.appoint')} onPress={appointSheet.open} />
        </Footer>
      )}
      <AppointOrganizerSheet {...appointSheet.props} tournament={tournament} />
    </>
  );
}

function OrganizerRow({
  tournament,
  organizer,
}: {
  tournament: TournamentDetail;
  organizer: UserSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const dialog = useDisclosure();
  const removeOrganizer = useRemoveOrganizer(tournament.id);
  const name = getDisplayName(organizer);
  const rowProps = {
    title: name,
    leading: <Avatar user={organizer} />,
    onPress: () => router.push(`/players/${organizer.id}`),
  };
  if (tournament.organizers.length === 1) {
    return <ListRow {...rowProps} subtitle={t('organizers.lastOrganizer')} />;
  }

  const actionName = organizer.id === userId ? 'leave' : 'remove';
  const label = t(`organizers.${actionName}`);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={organizer.id === userId ? t('organizers.you') : undefined}
        action={
          <IconButton
            icon={actionName === 'leave' ? 'exit-outline' : 'person-remove-outline'}
            color="danger-text"
            label={`${label}, ${name}`}
            onPress={dialog.open}
          />
        }
      />
      <ConfirmDialog
        {...dialog.props}
        isDestructive
        title={t(`organizers.${actionName}Title`, { name })}
        message={t(`organizers.${actionName}Message`)}
        confirmLabel={label}
        isLoading={removeOrganizer.isPending}
        onConfirm={() => removeOrganizer.mutate(organizer.id)}
      />
    </>
  );
}
