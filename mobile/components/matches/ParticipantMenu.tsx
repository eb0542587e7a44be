import type { MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';

import { useAssignSides, useRemoveParticipant } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill, getParticipantName } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { HandOverDialog } from './HandOverSheet';
import type { MatchSheetProps } from './matchProps';
import { ParticipantPickerSheet } from './ParticipantPickerSheet';

const SIDE_ICONS = { A: 'shirt-outline', B: 'shirt', none: 'remove-circle-outline' } as const;

interface ParticipantProps {
  participant: MatchParticipant;
}

/** What the host can do with one participant. */
export function ParticipantMenu({
  match,
  participant,
  ...menuProps
}: MatchSheetProps & ParticipantProps): ReactNode {
  const { t } = useTranslation();
  const { isActive } = useMatchViewer(match);
  const assignSides = useAssignSides(match.id);
  const swapSheet = useDisclosure();
  const handOverDialog = useDisclosure();
  const removeDialog = useDisclosure();

  const { id: participantId, user, side } = participant;
  const name = getParticipantName(participant);
  const isHost = user?.id === match.host.id;
  const opponents = match.participants.filter((other) => other.side !== side);

  const actions: (SheetAction | false)[] = [
    ...(['A', 'B', 'none'] as const).map(
      (newSide) =>
        newSide !== side && {
          label: t(`matchPlayers.moveTo.${newSide}`),
          icon: SIDE_ICONS[newSide],
          isFeatured: newSide !== 'none',
          onPress: () => assignSides.mutate([{ participantId, side: newSide }]),
        },
    ),
    opponents.length > 0 && {
      label: t('matchPlayers.swap'),
      icon: 'swap-horizontal',
      isFeatured: side !== 'none',
      onPress: swapSheet.open,
    },
    user !== null &&
      !isHost && { label: t('matchHost.makeHost'), icon: 'key-outline', onPress: handOverDialog.open },
    isActive &&
      !isHost && {
        label: t('matchPlayers.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: removeDialog.open,
      },
  ];

  function swapSides(opponent: MatchParticipant): void {
    assignSides.mutate([
      { participantId, side: opponent.side },
      { participantId: opponent.id, side },
    ]);
  }

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={name}
        subtitle={joinFacts(t(`matches.sides.${side}`), user && formatPlayerSkill(user))}
        actions={actions}
      />
      <ParticipantPickerSheet
        {...swapSheet.props}
        match={match}
        title={t('matchPlayers.swapTitle', { name })}
        subtitle={t('matchPlayers.swapHint')}
        icon="swap-horizontal"
        participants={opponents}
        onSelect={swapSides}
      />
      {user && <HandOverDialog {...handOverDialog.props} match={match} newHost={user} />}
      <RemoveDialog {...removeDialog.props} match={match} participant={participant} />
    </>
  );
}

function RemoveDialog({ match, participant, ...dialogProps }: MatchSheetProps & ParticipantProps): ReactNode {
  const { t } = useTranslation();
  const removeParticipant = useRemoveParticipant(match.id);
  const spotConsequence = t(
    match.waitlist.length > 0 ? 'matchPlayers.spotGoesToWaitlist' : 'matchPlayers.spotOpens',
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('matchPlayers.removeTitle', { name: getParticipantName(participant) })}
      message={
        participant.user === null ? spotConsequence : `${t('matchPlayers.removeMessage')} ${spotConsequence}`
      }
      confirmLabel={t('common.remove')}
      isLoading={removeParticipant.isPending}
      onConfirm={() => removeParticipant.mutate(participant.id)}
    />
  );
}
