import { getToastDurationMs, TOAST_BOTTOM_MARGIN, type ToastAdapter } from '@cinque/mobile/adapters/toast';
import { Text } from '@cinque/mobile/components/ui/Text';
import { TextButton } from '@cinque/mobile/components/ui/TextButton';
import { THEME_COLORS } from '@cinque/mobile/constants/colors';
import { ColorSchemeContext } from '@cinque/mobile/hooks/useTheme';
import { StyleSheet, View } from 'react-native';

import { useSystemLayerStore } from '../systemLayers';

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

function dismissToast(): void {
  clearTimeout(dismissTimer);
  useSystemLayerStore.setState({ toast: null });
}

export const fakeToast: ToastAdapter = {
  dismissToast,
  showToast(toast) {
    const { text, action } = toast;
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismissToast, getToastDurationMs(toast));

    function runAction(): void {
      dismissToast();
      action?.onPress();
    }

    useSystemLayerStore.setState({
      toast: (
        <ColorSchemeContext value="dark">
          <View role="status" style={styles.toast}>
            <Text variant="compact" style={styles.text}>
              {text}
            </Text>
            {action && <TextButton label={action.label} onPress={runAction} />}
          </View>
        </ColorSchemeContext>
      ),
    });
  },
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: TOAST_BOTTOM_MARGIN + 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: 8,
    backgroundColor: THEME_COLORS.dark['surface-selected'],
  },
  text: { flex: 1, paddingVertical: 14 },
});
