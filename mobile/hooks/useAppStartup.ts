import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Orbitron_700Bold } from '@expo-google-fonts/orbitron/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getPhoneLanguage, i18n } from '../locales/i18n';
import { recoverImagePick } from '../services/recoverImagePick';
import { useDiscoverStore } from '../store/discoverStore';
import { draftStore } from '../store/draftStore';
import { activePickStore } from '../store/imagePickStore';
import { usePendingRouteStore } from '../store/pendingRouteStore';
import { restoreSession } from '../store/sessionStore';
import { useSettingsStore } from '../store/settingsStore';
import { useAdapters } from './useAdapters';

/** Loads fonts and stored state, and follows the phone's language, network and foreground state. Returns true when screens can render. */
export function useAppStartup(): boolean {
  const { network, secureStorage, imagePicker, toast } = useAdapters();
  const phoneLocales = useLocales();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => onlineManager.setEventListener(network.watchConnection), [network]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => useSettingsStore.subscribe(applySettings), []);
  useEffect(applySettings, [phoneLocales]);

  useEffect(() => {
    // A step that fails leaves its default in place: the system font, or no session.
    void Promise.allSettled([
      loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Orbitron_700Bold, ...Ionicons.font }),
      restoreSession(secureStorage),
      ...[useSettingsStore, usePendingRouteStore, useDiscoverStore, draftStore, activePickStore].map(
        async (store) => store.persist.rehydrate(),
      ),
    ]).then(() => {
      applySettings();
      setIsReady(true);
      return recoverImagePick({ imagePicker, toast });
    });
  }, [secureStorage, imagePicker, toast]);

  return isReady;
}

function applySettings(): void {
  const { theme, language } = useSettingsStore.getState();
  colorScheme.set(theme);
  void i18n.changeLanguage(language === 'system' ? getPhoneLanguage() : language);
}
