import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getKnockoutText } from '../../utils/fixtureTexts';
import { PageTabs } from '../ui/PageTabs';
import { SegmentedControl } from '../ui/SegmentedControl';

/** The window width that one round name needs in a segmented control, at the default text size. */
const MIN_SEGMENT_WIDTH = 124;

interface RoundSwitchProps {
  roundTeamCounts: number[];
  value: number;
  onChange: (roundTeamCount: number) => void;
}

/** Segments while the round names fit side by side, and tabs that scroll otherwise. */
export function RoundSwitch({ roundTeamCounts, ...controlProps }: RoundSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const options = roundTeamCounts.map((value) => ({
    value,
    label: getKnockoutText('round', { roundTeamCount: value }),
  }));

  return options.length * MIN_SEGMENT_WIDTH * fontScale <= width ? (
    <View className="px-4 pt-4">
      <SegmentedControl {...controlProps} label={t('bracket.round')} options={options} />
    </View>
  ) : (
    <View className="border-b border-border">
      <PageTabs {...controlProps} tabs={options} />
    </View>
  );
}
