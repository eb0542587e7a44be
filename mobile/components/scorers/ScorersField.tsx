import {
  countUnassignedGoals,
  type FixtureScorer,
  type FixtureSide,
  SIDES,
  supportsScorers,
} from '@cinque/core';
import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ScorerDraft } from '../../hooks/scorers/useScorerDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { getSlotName } from '../../utils/fixtureTexts';
import { getDisplayName } from '../../utils/text';
import type { FixtureProps } from '../competition/FixtureTeams';
import { SlotCrest } from '../competition/SlotCrest';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** `fixture` holds the score that is being edited. */
type ScorersFieldProps = FixtureProps & { draft: ScorerDraft };

export function ScorersField(props: ScorersFieldProps): ReactNode {
  const { view, fixture, draft } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const squadSides = SIDES.filter((side) => view.teams.get(fixture[`team${side}Id`])?.playerIds.length);
  const sides = SIDES.filter(
    (side) =>
      (squadSides.includes(side) && fixture[`score${side}`] !== 0) ||
      draft.entries.some((entry) => entry.side === side),
  );

  // The button is there at 0–0 too, so that the first goal does not resize the sheet.
  if ((squadSides.length === 0 && sides.length === 0) || !supportsScorers(view.tournament.sport)) {
    return null;
  }
  if (!isExpanded && draft.entries.length === 0 && draft.editedEntries === undefined) {
    return <TextButton icon="football" label={t('scorers.add')} onPress={() => setIsExpanded(true)} />;
  }
  if (draft.players === undefined) {
    return <Notice icon="cloud-offline-outline" message={t('scorers.unavailable')} />;
  }
  if (sides.length === 0) {
    return <Notice icon="football" message={t('results.noGoalsToAssign')} />;
  }
  return sides.map((side) => <SideScorers key={side} {...props} side={side} />);
}

function SideScorers({ view, fixture, draft, side }: ScorersFieldProps & { side: FixtureSide }): ReactNode {
  const { t } = useTranslation();
  const score = fixture[`score${side}`] ?? 0;
  const unassignedCount = countUnassignedGoals(fixture, draft.entries, side);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <SlotCrest team={view.teams.get(fixture[`team${side}Id`])} />
        <Text role="heading" variant="compact" weight="bold" className="flex-1">
          {getSlotName(view, fixture, side)}
        </Text>
        <Badge
          icon="football"
          tone={unassignedCount < 0 ? 'danger' : 'neutral'}
          label={t('scorers.assigned', { assignedCount: score - unassignedCount, score })}
        />
      </View>
      <ListCard>
        {draft.players
          ?.filter((player) => player.side === side)
          .map((player) => (
            <ScorerRow
              key={player.user.id}
              player={player}
              canAddGoal={unassignedCount > 0}
              onChange={(goalCount) => draft.setGoalCount(player, goalCount)}
            />
          ))}
      </ListCard>
    </View>
  );
}

interface ScorerRowProps {
  player: FixtureScorer;
  canAddGoal: boolean;
  onChange: (goalCount: number) => void;
}

function ScorerRow({ player: { user, goalCount }, canAddGoal, onChange }: ScorerRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const name = getDisplayName(user);
  const label = t('scorers.goalsOf', { name });
  const countText = `${label}: ${goalCount}`;
  useAnnouncement(countText, { isSilentOnMount: true });

  return (
    <View className="flex-row items-center py-0.5 pl-3">
      {!isNarrow && <Avatar user={user} size={28} />}
      <Text variant="compact" weight="semibold" className={clsx('flex-1 py-1.5', !isNarrow && 'ml-2.5')}>
        {name}
      </Text>
      <IconButton
        icon="remove-outline"
        label={t('common.decrease', { label })}
        isDisabled={goalCount === 0}
        onPress={() => onChange(goalCount - 1)}
      />
      <Text
        aria-label={countText}
        variant="input"
        weight="bold"
        isTabular
        color={goalCount > 0 ? 'primary-text' : 'foreground-muted'}
        className="min-w-6 text-center"
      >
        {goalCount}
      </Text>
      <IconButton
        icon="add-outline"
        label={t('common.increase', { label })}
        isDisabled={!canAddGoal}
        onPress={() => onChange(goalCount + 1)}
      />
    </View>
  );
}
