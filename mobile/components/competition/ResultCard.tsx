import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getResultNote } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { Text } from '../ui/Text';
import { type FixtureProps, FixtureTeams } from './FixtureTeams';

/** A fixture that a sheet or dialog asks about, with its result. */
export function ResultCard({ caption, ...props }: FixtureProps & { caption: string }): ReactNode {
  return (
    <View
      role="group"
      aria-label={caption}
      className="gap-2 rounded-card border border-border bg-surface p-3"
    >
      <Text variant="caption">{joinFacts(caption, getResultNote(props.fixture))}</Text>
      <FixtureTeams {...props} />
    </View>
  );
}
