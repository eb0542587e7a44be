import type { MatchDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import {
  useCancelMatch,
  useReplaceMatchCode,
  useSetWeeklyRepeat,
  useSkipWeek,
} from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useAdapters } from '../../hooks/useAdapters';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { getMatchTitle } from '../../utils/matchTexts';
import { ChatMenu } from '../chat/ChatMenu';
import { CostSheet } from '../matchForm/CostSheet';
import { EditMatchSheet } from '../matchForm/EditMatchSheet';
import { ScoreSheet } from '../matchForm/ScoreSheet';
import type { SheetAction } from '../ui/ActionSheet';
import { OverflowMenu } from '../ui/OverflowMenu';
import { HandOverSheet, listHostCandidates } from './HandOverSheet';
import { MatchConfirmation } from './MatchConfirmation';
import type { MatchProps } from './matchProps';

type OverlayName = 'edit' | 'score' | 'cost' | 'handOver' | 'replaceCode' | 'skipWeek' | 'cancel';

export function MatchMenu({ match }: MatchProps): ReactNode {
  const { isHost, isMember } = useMatchViewer(match);
  if (isHost && match.status !== 'cancelled') {
    return <HostMenu match={match} />;
  }
  return isMember && <ChatMenu threadId={match.id} title={getMatchTitle(match)} />;
}

/** The host's overflow menu, with the sheets and dialogs that it opens. */
function HostMenu({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const actions = useHostActions(match, setOverlayName);
  const replaceCode = useReplaceMatchCode(match.id);
  const skipWeek = useSkipWeek(match.id);
  const cancelMatch = useCancelMatch(match.id);

  function getOverlayProps(name: OverlayName): DisclosureProps {
    return { isOpen: overlayName === name, onClose: () => setOverlayName(null) };
  }

  return (
    <>
      <OverflowMenu title={t('matchHost.menu')} actions={actions} />
      <EditMatchSheet {...getOverlayProps('edit')} match={match} />
      <ScoreSheet {...getOverlayProps('score')} match={match} />
      <CostSheet {...getOverlayProps('cost')} match={match} />
      <HandOverSheet {...getOverlayProps('handOver')} match={match} />
      <MatchConfirmation {...getOverlayProps('replaceCode')} name="replaceCode" mutation={replaceCode} />
      <MatchConfirmation {...getOverlayProps('skipWeek')} name="skipWeek" mutation={skipWeek} />
      <MatchConfirmation
        {...getOverlayProps('cancel')}
        name={match.repeatsWeekly ? 'cancelSeries' : 'cancel'}
        mutation={cancelMatch}
      />
    </>
  );
}

function useHostActions(
  match: MatchDetail,
  openOverlay: (name: OverlayName) => void,
): (SheetAction | false)[] {
  const { t } = useTranslation();
  const { isActive } = useMatchViewer(match);
  const repeatAction = useRepeatAction(match);
  const muteAction = useMuteAction(match.id);

  function buildAction(name: OverlayName, icon: SheetAction['icon']): SheetAction {
    return { icon, label: t(`matchHost.actions.${name}`), onPress: () => openOverlay(name) };
  }

  if (match.status === 'finished') {
    return [buildAction('score', 'create-outline'), buildAction('cost', 'wallet-outline'), muteAction];
  }
  return [
    isActive && buildAction('edit', 'create-outline'),
    buildAction('cost', 'wallet-outline'),
    match.repeatsWeekly && buildAction('skipWeek', 'play-skip-forward-outline'),
    isActive && repeatAction,
    {
      ...buildAction('handOver', 'key-outline'),
      disabledReason: listHostCandidates(match).length === 0 ? t('matchHost.noCandidate') : undefined,
    },
    isActive && buildAction('replaceCode', 'sync-outline'),
    muteAction,
    { ...buildAction('cancel', 'close-circle-outline'), isDestructive: true },
  ];
}

function useRepeatAction({ id, repeatsWeekly }: MatchDetail): SheetAction {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const setWeeklyRepeat = useSetWeeklyRepeat(id);
  const name = repeatsWeekly ? 'stop' : 'repeat';

  return {
    icon: repeatsWeekly ? 'stop-circle-outline' : 'repeat',
    label: t(`matchSeries.${name}`),
    description: t(`matchSeries.${name}Hint`),
    onPress: () =>
      setWeeklyRepeat.mutate(!repeatsWeekly, {
        onSuccess: () => toast.showToast({ text: t(`matchSeries.${name}Done`) }),
      }),
  };
}
