import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const LIST_ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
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
  /** A badge or value, never a control. It replaces the chevron of a pressable row; null shows neither. */
  trailing?: ReactNode;
  /** A control of its own, kept outside the pressable area so that screen readers reach it. */
  action?: ReactNode;
  /** An unavailable action. `subtitle` gives the reason. */
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A row whose text wraps and is never truncated. A screen reader speaks it as one element, then `action`. */
export function ListRow({ action, isSelected, onPress, ...contentProps }: ListRowProps): ReactNode {
  const row = onPress ? (
    <Touchable
      aria-selected={isSelected}
      disabled={contentProps.isDisabled}
      className={LIST_ROW_CLASS_NAME}
      onPress={() => onPress()}
    >
      <ListRowContent {...contentProps} />
      {contentProps.trailing === undefined && !action && (
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      )}
    </Touchable>
  ) : (
    <View accessible className={LIST_ROW_CLASS_NAME}>
      <ListRowContent {...contentProps} />
    </View>
  );

  if (!action) {
    return row;
  }
  return (
    <View className="flex-row items-center">
      <View className="flex-1">{row}</View>
      <View className="-ml-2 pr-3">{action}</View>
    </View>
  );
}

/** The children of a view with `LIST_ROW_CLASS_NAME`. */
export function ListRowContent(props: Omit<ListRowProps, 'action' | 'isSelected' | 'onPress'>): ReactNode {
  const { title, subtitle, footer, titleColor, icon, leading, trailing, isDisabled } = props;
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

  return (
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
    </>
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
