import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A badge under the text. */
  footer?: ReactNode;
  titleColor?: ColorToken;
  /** A plain glyph before the text. */
  icon?: IconName;
  /** An avatar, crest or tile before the text. */
  leading?: ReactNode;
  /** A badge or value. It replaces the chevron of a pressable row; null shows neither. */
  trailing?: ReactNode;
  /** A control of its own, kept outside the pressable area so that screen readers reach it. */
  action?: ReactNode;
  /** An unavailable action. `subtitle` gives the reason, and is never truncated. */
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  footer,
  titleColor,
  icon,
  leading,
  trailing,
  action,
  isDisabled,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDisabled ? 'foreground-muted' : titleColor;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'foreground-muted'} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={isDisabled ? undefined : 2}>
            {subtitle}
          </Text>
        ) : null}
        {footer ? <View className="flex-row pt-0.5">{footer}</View> : null}
      </View>
      {trailing === undefined && onPress && !action ? (
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      ) : (
        trailing
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          disabled={isDisabled}
          className={ROW_CLASS_NAME}
          onPress={() => onPress()}
        >
          {content}
        </Touchable>
      ) : (
        <View className={ROW_CLASS_NAME}>{content}</View>
      )}
      {action ? <View className="-ml-2 pr-3">{action}</View> : null}
    </View>
  );
}
