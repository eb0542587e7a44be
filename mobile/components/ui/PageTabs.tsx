import clsx from 'clsx';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CountBadge, formatLabelWithCount } from './CountBadge';
import { TAB_ROLES } from './tabRoles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PageTab<Value> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface PageTabsProps<Value> {
  tabs: PageTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs under a header. They share the width, or scroll with the selected one in view. */
export function PageTabs<Value extends string | number>({
  tabs,
  value,
  onChange,
}: PageTabsProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const tabCentersRef = useRef(new Map<Value, number>());
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function scrollToSelectedTab(): void {
    const center = tabCentersRef.current.get(value);
    if (center !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, center - windowWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }
  const followSelection = useEffectEvent(scrollToSelectedTab);
  useEffect(() => followSelection(), [value, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      {...TAB_ROLES.list}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="grow px-1.5"
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          {...TAB_ROLES.tab}
          aria-selected={tab.value === value}
          aria-label={formatLabelWithCount(tab.label, tab.badgeCount)}
          className="grow px-2.5"
          onLayout={({ nativeEvent: { layout } }) => {
            tabCentersRef.current.set(tab.value, layout.x + layout.width / 2);
            if (tab.value === value) {
              scrollToSelectedTab();
            }
          }}
          onPress={() => onChange(tab.value)}
        >
          <View
            className={clsx(
              'min-h-11 flex-row items-center justify-center gap-1.5 border-b-2',
              tab.value === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <Text
              variant="compact"
              weight="semibold"
              color={tab.value === value ? 'foreground' : 'foreground-muted'}
            >
              {tab.label}
            </Text>
            <CountBadge count={tab.badgeCount} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
