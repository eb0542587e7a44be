import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface PromptCardProps {
  title: string;
  subtitle: string;
  /** An `IconTile`, `DateTile`, `Avatar` or `Crest`. */
  leading: ReactNode;
  /** Opens the record that the prompt is about. */
  onPress: () => void;
  /** Buttons that answer in place, each with `className="flex-1"`. */
  children?: ReactNode;
}

/** Something on Home that waits for the user's answer. */
export function PromptCard({ children, ...rowProps }: PromptCardProps): ReactNode {
  return (
    <CardSegment isFirst isLast>
      <ListRow {...rowProps} />
      {children ? <View className="flex-row gap-3 px-4 pb-4">{children}</View> : null}
    </CardSegment>
  );
}
