import type { MatchParticipant } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useBalanceSides } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill, getParticipantName } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { GuestSheet } from '../matchForm/GuestSheet';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import type { TextButtonProps } from '../ui/TextButton';
import type { MatchProps } from './matchProps';
import { ParticipantAvatar } from './ParticipantAvatar';
import { ParticipantMenu } from './ParticipantMenu';
import { SideCards } from './SideCards';

export function PlayersSection({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { phase, isActive, isHost } = useMatchViewer(match);
  const balanceAction = useBalanceAction(match.id);
  const menu = useDisclosure();
  const [managedId, setManagedId] = useState<string>();

  const { participants, capacity } = match;
  const playerCount = participants.length;
  const canManage = isHost && (isActive || phase === 'ended');
  const managedParticipant = participants.find(({ id }) => id === managedId);

  function openMenu(participantId: string): void {
    setManagedId(participantId);
    menu.open();
  }

  return (
    <Section
      title={t('matches.players')}
      detail={isActive ? t('matchPlayers.count', { playerCount, capacity }) : playerCount}
      action={isHost && isActive && playerCount > 2 ? balanceAction : undefined}
    >
      <SideCards
        match={match}
        participants={participants}
        renderRow={(participant) => (
          <ParticipantRow
            key={participant.id}
            participant={participant}
            isHost={participant.user?.id === match.host.id}
            onManage={canManage ? openMenu : undefined}
          />
        )}
      />
      {isHost && isActive && <AddGuestCard match={match} />}
      {canManage && managedParticipant && (
        <ParticipantMenu key={managedId} {...menu.props} match={match} participant={managedParticipant} />
      )}
    </Section>
  );
}

function useBalanceAction(matchId: string): TextButtonProps {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const balanceSides = useBalanceSides(matchId);

  return {
    label: t('matchPlayers.balance'),
    isLoading: balanceSides.isPending,
    onPress: () =>
      balanceSides.mutate(undefined, {
        onSuccess: () => toast.showToast({ text: t('matchPlayers.balanced') }),
      }),
  };
}

interface ParticipantRowProps {
  participant: MatchParticipant;
  isHost: boolean;
  /** Undefined unless the user can manage the players. */
  onManage: ((participantId: string) => void) | undefined;
}

function ParticipantRow({ participant, isHost, onManage }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, user, isNoShow } = participant;
  const name = getParticipantName(participant);

  return (
    <ListRow
      title={name}
      titleColor={isNoShow ? 'foreground-muted' : 'foreground'}
      subtitle={joinFacts(
        isNoShow && t('matchPlayers.noShow'),
        user === null ? t('matchPlayers.guest') : formatPlayerSkill(user),
      )}
      leading={<ParticipantAvatar participant={participant} />}
      trailing={isHost ? <Badge tone="accent" label={t('matchPlayers.host')} /> : undefined}
      action={
        onManage && (
          <IconButton
            icon="ellipsis-horizontal"
            color="foreground-muted"
            label={t('matchPlayers.manage', { name })}
            onPress={() => onManage(id)}
          />
        )
      }
      onPress={user === null ? undefined : () => router.push(`/players/${user.id}`)}
    />
  );
}

function AddGuestCard({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const guestSheet = useFormSheet(`match-guest:${match.id}`);
  const isFull = match.status === 'full';

  return (
    <>
      <ListCard>
        <ListRow
          title={t('matchPlayers.addGuest')}
          subtitle={isFull ? t('matchPlayers.noSpotForGuest') : t('matchPlayers.addGuestHint')}
          leading={<IconTile icon="happy-outline" tone={isFull ? 'neutral' : 'primary'} />}
          isDisabled={isFull}
          onPress={guestSheet.open}
        />
      </ListCard>
      <GuestSheet {...guestSheet.props} match={match} />
    </>
  );
}
