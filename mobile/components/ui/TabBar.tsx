import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, formatLabelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { TAB_ROLES } from './tabRoles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BottomTab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badgeCount?: number;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: BottomTab[] }): ReactNode {
  return (
    <View
      {...TAB_ROLES.list}
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          {...tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends BottomTab, Pick<BottomTabBarProps, 'navigation'> {
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ isSelected, navigation, ...tab }: TabButtonProps): ReactNode {
  return (
    <Touchable
      {...TAB_ROLES.tab}
      aria-selected={isSelected}
      aria-label={formatLabelWithCount(tab.label, tab.badgeCount)}
      className="min-h-[52px] min-w-14 grow items-center justify-center gap-0.5 pt-1"
      onPress={() => navigation.navigate(tab.routeName)}
    >
      <View className="w-14 items-center">
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          size={24}
          color={isSelected ? 'primary' : 'foreground-muted'}
        />
        <CountBadge count={tab.badgeCount} className="absolute -top-1 right-0.5" />
      </View>
      {/* Five labels fill a 320-point screen at the default text size. */}
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary-text' : 'foreground-muted'}
        maxFontSizeMultiplier={1.1}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
});
