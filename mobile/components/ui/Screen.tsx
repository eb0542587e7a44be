import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from './IconButton';
import { OfflineBar } from './OfflineBar';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** A bottom tab, or another screen with nothing behind it: a large title and no back button. */
  isRoot?: boolean;
  /** The one action at the end of the header. */
  action?: ReactNode;
  /** A banner or page tabs, on the header's surface. */
  subheader?: ReactNode;
  /** Extra text for the offline bar, such as the age of the cached content. */
  offlineDetail?: string;
  children: ReactNode;
}

/** The frame of a screen: header, offline bar, then a body and an optional `Footer`. */
export function Screen({
  title,
  isRoot,
  action,
  subheader,
  offlineDetail,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
        {isRoot ? (
          <View className="min-h-[52px] flex-row items-center gap-2 px-4">
            <Text role="heading" variant="wordmark" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            {action}
          </View>
        ) : (
          <View className="min-h-[52px] flex-row items-center px-1.5">
            <IconButton icon="chevron-back" label={t('common.back')} color="primary" onPress={navigateBack} />
            <Text role="heading" variant="header" numberOfLines={2} className="flex-1 text-center">
              {title}
            </Text>
            <View className="min-w-11">{action}</View>
          </View>
        )}
        {subheader}
      </View>
      <OfflineBar detail={offlineDetail} />
      {children}
    </View>
  );
}
