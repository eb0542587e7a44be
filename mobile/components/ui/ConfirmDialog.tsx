import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';

interface ConfirmDialogProps extends DisclosureProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The dialog stays open; the caller closes it when the action has succeeded. */
  onConfirm: () => void;
  /** Details under the message, such as the records that will change. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isLoading, isOpen, onClose, onConfirm } =
    props;
  const { t } = useTranslation();

  return (
    <Overlay isOpen={isOpen} label={title} placement="center" onClose={onClose}>
      <View className="mx-4 mb-10 shrink gap-5 rounded-sheet bg-surface-modal p-5">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
          <OverlayTitle title={title} />
          <Text color="foreground-secondary">{message}</Text>
          {props.children}
        </ScrollView>
        <View className="gap-2">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}
