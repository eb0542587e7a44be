import type { SystemEvent } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { type Tone, TONES } from '../ui/tones';

/** Events that change the plan or bring news stand out from changes of membership. */
const HIGHLIGHTS: Partial<Record<SystemEvent['type'], { icon: IconName; tone: Tone }>> = {
  timeChanged: { icon: 'time', tone: 'warning' },
  venueChanged: { icon: 'location', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  finalScore: { icon: 'flag', tone: 'success' },
  fixturesDrawn: { icon: 'shuffle', tone: 'accent' },
  tournamentFinished: { icon: 'trophy', tone: 'success' },
};

export function SystemMessage({ type, text }: { type: SystemEvent['type']; text: string }): ReactNode {
  const highlight = HIGHLIGHTS[type];
  if (highlight === undefined) {
    return (
      <Text variant="meta" className="px-4 text-center">
        {text}
      </Text>
    );
  }

  const { className, color } = TONES[highlight.tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-2 self-center rounded-control px-3 py-2',
        className,
      )}
    >
      <Icon name={highlight.icon} size={16} color={color} />
      <Text variant="meta" weight="semibold" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
