import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, useEffect, useEffectEvent, useId, useState } from 'react';
import { Animated, BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useRequiredContext } from '../../hooks/useRequiredContext';

const ENTRY_DURATION_MS = 180;
const ENTRY_OFFSET = 48;
const TOP_MARGIN = 12;

/** The ids of the open overlays, bottom first. */
const OverlayStackContext = createContext<StoreApi<{ ids: string[] }> | null>(null);

/**
 * Draws sheets and dialogs above `children`, in the same native window. React Native's `Modal` is not
 * used because iOS cannot present a modal, share sheet or picker while another modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [stack] = useState(() => createStore<{ ids: string[] }>(() => ({ ids: [] })));
  const isCovered = useStore(stack, ({ ids }) => ids.length > 0);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps extends DisclosureProps {
  label: string;
  placement: 'center' | 'bottom' | 'fullHeight' | 'fullScreen';
  children: ReactNode;
}

/** The base of sheets and dialogs. `children` render at the host, so they see no context or route params of their screen. */
export function Overlay(props: OverlayProps): ReactNode {
  return props.isOpen && <OpenOverlay {...props} />;
}

function OpenOverlay(props: OverlayProps): ReactNode {
  const id = useId();
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isScreenFocused) {
      Keyboard.dismiss();
    }
  }, [isScreenFocused]);

  if (!isScreenFocused) {
    return null;
  }
  return (
    <Portal name={id}>
      <OverlayLayer key={id} {...props} />
    </Portal>
  );
}

function OverlayLayer({ label, placement, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTopmost = useOverlayStack(onClose);
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: ENTRY_DURATION_MS, useNativeDriver: true }).start();
  }, [progress]);

  return (
    <View aria-hidden={!isTopmost} collapsable={false} className="absolute inset-0">
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{
            flex: 1,
            justifyContent: placement === 'center' ? 'center' : 'flex-end',
            paddingTop: placement === 'fullScreen' ? 0 : insets.top + TOP_MARGIN,
          }}
        >
          <Pressable aria-hidden className="absolute inset-0 bg-overlay/60" onPress={onClose} />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[
              placement === 'fullHeight' || placement === 'fullScreen' ? { flex: 1 } : { flexShrink: 1 },
              {
                transform: [
                  {
                    translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_OFFSET, 0] }),
                  },
                ],
              },
            ]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

/** Registers an open overlay, and closes it on Android's back button. Returns true while no other covers it. */
function useOverlayStack(onClose: () => void): boolean {
  const id = useId();
  const stack = useRequiredContext(OverlayStackContext, 'OverlayHost');
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    stack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => stack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [stack, id]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // Android calls the latest listener first, which belongs to the topmost overlay.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return useStore(stack, ({ ids }) => ids.at(-1) === id);
}
