import type { ViewProps } from 'react-native';

import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useTranslation } from '../../hooks/useTranslation';

interface AdjustableOptions {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Returns the props that make a stepper one control, adjusted by swiping, while a screen reader is on. */
export function useAdjustableProps({ label, valueText, onStep }: AdjustableOptions): ViewProps {
  const { t } = useTranslation();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  // Voice and switch control need the separate buttons.
  if (!isScreenReaderEnabled) {
    return {};
  }
  return {
    accessible: true,
    // iOS maps `role="slider"` to no trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment', label: t('common.increase', { label }) },
      { name: 'decrement', label: t('common.decrease', { label }) },
    ],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
