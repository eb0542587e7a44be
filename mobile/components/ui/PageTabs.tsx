import clsx from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CountBadge, formatLabelWithCount } from './CountBadge';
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
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [tabCenters, setTabCenters] = useState<Record<string | number, number>>({});
  const selectedCenter = tabCenters[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="grow px-1.5"
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          aria-label={formatLabelWithCount(tab.label, tab.badgeCount)}
          className="grow px-2.5"
          onLayout={({ nativeEvent: { layout } }) =>
            setTabCenters((centers) => ({ ...centers, [tab.value]: layout.x + layout.width / 2 }))
          }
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
