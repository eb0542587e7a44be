import { getPayerCount, type MatchDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import {
  useCancelMatch,
  useReplaceMatchCode,
  useSetWeeklyRepeat,
  useSkipWeek,
} from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useAdapters } from '../../hooks/useAdapters';
import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../utils/dates';
import { formatCostSplit, getMatchTitle } from '../../utils/matchTexts';
import { ChatMenu } from '../chat/ChatMenu';
import { CostSheet } from '../matchForm/CostSheet';
import { EditMatchSheet } from '../matchForm/EditMatchSheet';
import { ScoreSheet } from '../matchForm/ScoreSheet';
import type { SheetAction } from '../ui/ActionSheet';
import { OverflowMenu } from '../ui/OverflowMenu';
import { HandOverSheet, listHostCandidates } from './HandOverSheet';
import { MatchConfirmation } from './MatchConfirmation';
import type { MatchProps } from './matchProps';

const ACTION_ICONS = {
  edit: 'create-outline',
  score: 'flag-outline',
  cost: 'wallet-outline',
  skipWeek: 'play-skip-forward-outline',
  handOver: 'key-outline',
  replaceCode: 'sync-outline',
  cancel: 'close-circle-outline',
} as const;

type OverlayName = keyof typeof ACTION_ICONS;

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
  const overlays: Record<OverlayName, Disclosure> = {
    edit: useFormSheet(`edit-match:${match.id}`),
    score: useFormSheet(`match-score:${match.id}`),
    cost: useFormSheet(`match-cost:${match.id}`),
    skipWeek: useDisclosure(),
    handOver: useDisclosure(),
    replaceCode: useDisclosure(),
    cancel: useDisclosure(),
  };
  const actions = useHostActions(match, (name) => overlays[name].open());
  const replaceCode = useReplaceMatchCode(match.id);
  const skipWeek = useSkipWeek(match.id);
  const cancelMatch = useCancelMatch(match.id);

  return (
    <>
      <OverflowMenu title={t('matchHost.menu')} subtitle={getMatchTitle(match)} actions={actions} />
      <EditMatchSheet {...overlays.edit.props} match={match} />
      <ScoreSheet {...overlays.score.props} match={match} />
      <CostSheet {...overlays.cost.props} match={match} />
      <HandOverSheet {...overlays.handOver.props} match={match} />
      <MatchConfirmation {...overlays.replaceCode.props} name="replaceCode" mutation={replaceCode} />
      <MatchConfirmation {...overlays.skipWeek.props} name="skipWeek" mutation={skipWeek} />
      <MatchConfirmation
        {...overlays.cancel.props}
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
  const { now, isActive } = useMatchViewer(match);
  const repeatAction = useRepeatAction(match);
  const muteAction = useMuteAction(match.id);

  function buildAction(name: OverlayName, options: Partial<SheetAction> = {}): SheetAction {
    return {
      icon: ACTION_ICONS[name],
      label: t(`matchHost.actions.${name}`),
      onPress: () => openOverlay(name),
      ...options,
    };
  }

  const costAction = buildAction('cost', {
    isFeatured: true,
    description:
      match.costCents === null
        ? t('matchCost.none')
        : formatCostSplit(match.costCents, getPayerCount(match, now)),
  });
  if (match.status === 'finished') {
    const scoreAction = buildAction('score', {
      isFeatured: true,
      description: `${match.scoreA}–${match.scoreB}`,
    });
    return [scoreAction, costAction, muteAction];
  }
  return [
    isActive &&
      buildAction('edit', {
        isFeatured: true,
        description: formatDateTime(match.startsAt, match.venue.timeZone, now),
      }),
    costAction,
    match.repeatsWeekly && buildAction('skipWeek'),
    isActive && repeatAction,
    buildAction('handOver', {
      disabledReason: listHostCandidates(match).length === 0 ? t('matchHost.noCandidate') : undefined,
    }),
    isActive && buildAction('replaceCode'),
    muteAction,
    buildAction('cancel', { isDestructive: true }),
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
