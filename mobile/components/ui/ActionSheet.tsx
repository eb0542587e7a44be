import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ListCard } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  /** Shows the action as a card above the list, where two cards fit side by side. */
  isFeatured?: boolean;
  isDestructive?: boolean;
  /** Keeps the action visible but unavailable, with this reason under it. */
  disabledReason?: string;
}

export interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** `false` stands for an action that this user never has. */
  actions: (SheetAction | false)[];
  /** A summary of the subject, above the actions. */
  children?: ReactNode;
}

/** A menu of actions. Choosing an action closes it. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionMenuProps & DisclosureProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        {children}
        <ActionGroups actions={actions.filter((action) => action !== false)} onSelect={runAction} />
      </SheetBody>
    </Sheet>
  );
}

interface ActionListProps {
  actions: SheetAction[];
  onSelect: (action: SheetAction) => void;
}

function ActionGroups({ actions, onSelect }: ActionListProps): ReactNode {
  const isNarrow = useIsNarrow();
  const cardActions = actions.filter((action) => action.isFeatured && !action.disabledReason && !isNarrow);
  const rowActions = actions.filter((action) => !cardActions.includes(action));

  return (
    <View className="gap-3">
      <ActionCards actions={cardActions} onSelect={onSelect} />
      <ActionRows actions={rowActions.filter((action) => !action.isDestructive)} onSelect={onSelect} />
      <ActionRows actions={rowActions.filter((action) => action.isDestructive)} onSelect={onSelect} />
    </View>
  );
}

function ActionCards({ actions, onSelect }: ActionListProps): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <View className="flex-row gap-3">
      {actions.map((action) => (
        <Touchable
          key={action.label}
          className="flex-1 gap-0.5 rounded-card border border-border bg-surface p-4"
          onPress={() => onSelect(action)}
        >
          <IconTile icon={action.icon} />
          <Text weight="bold" className="pt-2">
            {action.label}
          </Text>
          {action.description ? <Text variant="meta">{action.description}</Text> : null}
        </Touchable>
      ))}
    </View>
  );
}

function ActionRows({ actions, onSelect }: ActionListProps): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.disabledReason ?? action.description}
          titleColor={action.isDestructive ? 'danger-text' : 'foreground'}
          icon={action.icon}
          trailing={null}
          isDisabled={action.disabledReason !== undefined}
          onPress={() => onSelect(action)}
        />
      ))}
    </ListCard>
  );
}
