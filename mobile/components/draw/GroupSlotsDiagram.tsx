import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

/** The empty slots that the draw fills. It is decorative, because the plan's text gives the same counts. */
export function GroupSlotsDiagram({ groups }: { groups: { label: string; teamIds: string[] }[] }): ReactNode {
  return (
    <View aria-hidden className="my-1 flex-row flex-wrap gap-2">
      {groups.map(({ label, teamIds }) => (
        <View key={label} className="max-w-full grow items-center gap-1.5 rounded-control bg-on-dark/10 p-2">
          <Text variant="wordmark" color="pitch-highlight">
            {label}
          </Text>
          <View className="flex-row flex-wrap justify-center gap-1 pb-1">
            {teamIds.map((teamId) => (
              <View key={teamId} className="size-4 rounded border border-dashed border-on-dark/60" />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
