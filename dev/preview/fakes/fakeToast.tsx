import { getToastDurationMs, type Toast, type ToastAdapter } from '@cinque/mobile/adapters/toast';
import { Text } from '@cinque/mobile/components/ui/Text';
import { TextButton } from '@cinque/mobile/components/ui/TextButton';
import { THEME_COLORS } from '@cinque/mobile/constants/colors';
import { ColorSchemeContext } from '@cinque/mobile/hooks/useTheme';
import { selectToastMargin, useFooterStore } from '@cinque/mobile/store/footerStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemLayerStore } from '../systemLayers';

// The value that phoneShell.css gives the safe area.
const BOTTOM_INSET = 24;

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

function dismissToast(): void {
  clearTimeout(dismissTimer);
  useSystemLayerStore.setState({ toast: null });
}

export const fakeToast: ToastAdapter = {
  dismissToast,
  showToast(toast) {
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismissToast, getToastDurationMs(toast));
    useSystemLayerStore.setState({ toast: <ToastView {...toast} /> });
  },
};

function ToastView({ text, action }: Toast): ReactNode {
  const margin = useFooterStore(selectToastMargin);

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <ColorSchemeContext value="dark">
      <View role="status" style={[styles.toast, { bottom: BOTTOM_INSET + margin }]}>
        <Text variant="compact" style={styles.text}>
          {text}
        </Text>
        {action && <TextButton label={action.label} onPress={runAction} />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: 8,
    backgroundColor: THEME_COLORS.dark['surface-selected'],
  },
  text: { flex: 1, paddingVertical: 14 },
});
