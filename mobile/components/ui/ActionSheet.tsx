import type { ReactNode } from 'react';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { ListCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, SheetBody } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  /** Keeps the action visible but unavailable, with this reason under it. */
  disabledReason?: string;
}

interface ActionSheetProps extends DisclosureProps {
  title: string;
  subtitle?: string;
  /** `false` stands for an action that this user never has. */
  actions: (SheetAction | false)[];
}

/** A menu of actions. Choosing an action closes it. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <ListCard>
          {actions.map(
            (action) =>
              action && <ActionRow key={action.label} action={action} onClose={sheetProps.onClose} />,
          )}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}

function ActionRow({ action, onClose }: { action: SheetAction; onClose: () => void }): ReactNode {
  const { label, icon, description, isDestructive, disabledReason } = action;
  return (
    <ListRow
      title={label}
      subtitle={disabledReason ?? description}
      titleColor={isDestructive ? 'danger-text' : 'foreground'}
      icon={icon}
      trailing={null}
      isDisabled={disabledReason !== undefined}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  );
}
