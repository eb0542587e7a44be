import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';
// Holds a word of about 13 letters at the default text size.
const MIN_TEXT_WIDTH = 110;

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
  /** An unavailable action. `subtitle` gives the reason. */
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A row whose text wraps and is never truncated. */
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
  const isNarrow = useIsNarrow();
  const color = isDisabled ? 'foreground-muted' : titleColor;
  const texts = (
    <>
      <Text weight="semibold" color={color}>
        {title}
      </Text>
      {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      {footer ? <View className="flex-row flex-wrap gap-1 pt-0.5">{footer}</View> : null}
    </>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'foreground-muted'} />}
      {leading}
      {isNarrow && trailing ? (
        <WrappingColumns texts={texts} trailing={trailing} />
      ) : (
        <>
          <View className="flex-1 gap-0.5">{texts}</View>
          {trailing}
        </>
      )}
      {trailing === undefined && onPress && !action && (
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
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

/** Moves `trailing` under `texts` if it would leave them less than `MIN_TEXT_WIDTH`. */
function WrappingColumns({ texts, trailing }: { texts: ReactNode; trailing: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="shrink grow gap-0.5" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        {texts}
      </View>
      <View className="max-w-full flex-row items-center gap-2">{trailing}</View>
    </View>
  );
}
