import type { MatchParticipant } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useBalanceSides } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPlayerSkill, getParticipantName } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { GuestSheet } from '../matchForm/GuestSheet';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import type { MatchProps } from './matchProps';
import { ParticipantAvatar } from './ParticipantAvatar';
import { ParticipantMenu } from './ParticipantMenu';

const SIDE_ORDER = ['A', 'B', 'none'];
/** A narrower row has no room for a name beside both a badge and a menu. */
const MIN_WIDTH_FOR_BADGE_AND_MENU = 360;

export function PlayersSection({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { phase, isActive, isHost } = useMatchViewer(match);
  const balanceSides = useBalanceSides(match.id);
  const { participants, capacity } = match;

  const canManage = isHost && (isActive || phase === 'ended');
  const participantsBySide = SIDE_ORDER.flatMap((side) =>
    participants.filter((participant) => participant.side === side),
  );
  const balanceAction = {
    label: t('matchPlayers.balance'),
    isLoading: balanceSides.isPending,
    onPress: () =>
      balanceSides.mutate(undefined, {
        onSuccess: () => toast.showToast({ text: t('matchPlayers.balanced') }),
      }),
  };

  return (
    <Section
      title={t('matches.players')}
      detail={
        isActive
          ? t('matchPlayers.count', { playerCount: participants.length, capacity })
          : participants.length
      }
      action={isHost && isActive && participants.length > 2 ? balanceAction : undefined}
    >
      <ListCard>
        {participantsBySide.map((participant) => (
          <ParticipantRow
            key={participant.id}
            match={match}
            participant={participant}
            canManage={canManage}
          />
        ))}
        {isHost && isActive && <AddGuestRow match={match} />}
      </ListCard>
    </Section>
  );
}

function ParticipantRow({
  match,
  participant,
  canManage,
}: MatchProps & { participant: MatchParticipant; canManage: boolean }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { user, side, isNoShow } = participant;
  const hasHostBadge = user?.id === match.host.id && (!canManage || width >= MIN_WIDTH_FOR_BADGE_AND_MENU);

  return (
    <ListRow
      title={getParticipantName(participant)}
      titleColor={isNoShow ? 'foreground-muted' : 'foreground'}
      subtitle={joinFacts(
        isNoShow ? t('matchPlayers.noShow') : t(`matches.sides.${side}`),
        user === null ? t('matchPlayers.guest') : formatPlayerSkill(user),
      )}
      leading={<ParticipantAvatar participant={participant} />}
      trailing={hasHostBadge ? <Badge tone="accent" label={t('matchPlayers.host')} /> : undefined}
      action={canManage && <ParticipantMenu match={match} participant={participant} />}
      onPress={user === null ? undefined : () => router.push(`/players/${user.id}`)}
    />
  );
}

function AddGuestRow({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const guestSheet = useDisclosure();
  const isFull = match.status === 'full';

  return (
    <>
      <ListRow
        title={t('matchPlayers.addGuest')}
        titleColor="primary-text"
        subtitle={isFull ? t('matchPlayers.noSpotForGuest') : t('matchPlayers.addGuestHint')}
        leading={<IconTile icon="person-add-outline" tone={isFull ? 'neutral' : 'primary'} />}
        trailing={null}
        isDisabled={isFull}
        onPress={guestSheet.open}
      />
      <GuestSheet {...guestSheet.props} match={match} />
    </>
  );
}
