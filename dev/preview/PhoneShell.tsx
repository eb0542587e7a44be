import './phoneShell.css';

import { Icon } from '@cinque/mobile/components/ui/Icon';
import { Text } from '@cinque/mobile/components/ui/Text';
import { THEME_COLORS } from '@cinque/mobile/constants/colors';
import { useNow } from '@cinque/mobile/hooks/useNow';
import { ColorSchemeContext } from '@cinque/mobile/hooks/useTheme';
import { formatTime, getPhoneTimeZone } from '@cinque/mobile/utils/dates';
import { useColorScheme } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SystemLayers } from './systemLayers';

/** Draws what the operating system would: the status bar, the home indicator, toasts and system sheets. */
export function PhoneShell({ children }: { children: ReactNode }): ReactNode {
  const { colorScheme = 'dark' } = useColorScheme();
  const now = useNow();

  // In a browser, NativeWind removes the `dark` class for the System setting even when the system is dark.
  useEffect(() => {
    function applyDarkClass(): void {
      document.documentElement.classList.toggle('dark', colorScheme === 'dark');
    }
    applyDarkClass();
    const observer = new MutationObserver(applyDarkClass);
    observer.observe(document.documentElement, { attributeFilter: ['class'] });
    return () => observer.disconnect();
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      {children}
      <SystemLayers />
      <View id="status-bar" aria-hidden style={styles.statusBar}>
        <Text weight="semibold" style={{ flex: 1 }}>
          {formatTime(now, getPhoneTimeZone())}
        </Text>
        <Icon name="cellular" size={17} />
        <Icon name="wifi" size={17} />
        <Icon name="battery-full" size={22} />
      </View>
      <View style={[styles.homeIndicator, { backgroundColor: THEME_COLORS[colorScheme].foreground }]} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 6,
    left: 30,
    right: 26,
    height: 41,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'none',
  },
  homeIndicator: {
    position: 'absolute',
    bottom: 7,
    left: '50%',
    marginLeft: -67,
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
