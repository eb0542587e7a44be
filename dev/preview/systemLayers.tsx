import { Button } from '@cinque/mobile/components/ui/Button';
import { Text } from '@cinque/mobile/components/ui/Text';
import { useTheme } from '@cinque/mobile/hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** What the fakes currently draw above the app. */
export const useSystemLayerStore = create<{ sheet: ReactNode; toast: ReactNode }>(() => ({
  sheet: null,
  toast: null,
}));

export function SystemLayers(): ReactNode {
  const { sheet, toast } = useSystemLayerStore();
  return (
    <>
      {sheet}
      {toast}
    </>
  );
}

/** Shows a sheet of the operating system. Resolves with what its content passes to `onClose`, or null for Close. */
export function showSystemSheet<Result>(
  title: string,
  renderContent: (onClose: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    function closeSheet(result: Result | null): void {
      useSystemLayerStore.setState({ sheet: null });
      resolve(result);
    }
    useSystemLayerStore.setState({
      sheet: (
        <SystemSheet title={title} onClose={() => closeSheet(null)}>
          {renderContent(closeSheet)}
        </SystemSheet>
      ),
    });
  });
}

function SystemSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors['surface-inset'] }]}
      >
        <Text variant="section">{title}</Text>
        {children}
        <Button variant="secondary" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', padding: 8, paddingTop: 60, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: { flexShrink: 1, gap: 12, padding: 20, paddingBottom: 28, borderRadius: 32 },
});
