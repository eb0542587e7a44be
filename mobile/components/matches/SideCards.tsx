import type { MatchParticipant, MatchSide } from '@cinque/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { formatAverageLevel } from '../../utils/matchTexts';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { MatchProps } from './matchProps';
import { SIDE_COLORS } from './SideShirt';

const SIDE_ORDER = ['A', 'B', 'none'] as const;

interface SideCardsProps extends MatchProps {
  /** The participants of `match` to list. A side's average level includes those that are not listed. */
  participants: MatchParticipant[];
  /** The row needs a `key`. */
  renderRow: (participant: MatchParticipant) => ReactElement;
}

/** One card for each side that has any of `participants`. */
export function SideCards({ match, participants, renderRow }: SideCardsProps): ReactNode {
  return SIDE_ORDER.map((side) => {
    const rows = participants.filter((participant) => participant.side === side).map(renderRow);

    return (
      rows.length > 0 && (
        <ListCard key={side}>
          <SideHeading match={match} side={side} />
          {rows}
        </ListCard>
      )
    );
  });
}

function SideHeading({ match, side }: MatchProps & { side: MatchSide }): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-center gap-x-2 bg-pitch-start px-4 py-2.5"
    >
      <Icon name="shirt" size={18} color={SIDE_COLORS[side]} />
      <Text variant="label" color="on-dark" className="grow">
        {t(`matches.sides.${side}`)}
      </Text>
      <Text variant="meta" color="pitch-text">
        {formatAverageLevel(match.participants.filter((participant) => participant.side === side))}
      </Text>
    </View>
  );
}
