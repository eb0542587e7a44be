import { type AccessibilityProps, Platform } from 'react-native';

/** iOS has no trait for the roles `tablist` and `tab`; VoiceOver reads a button in a tab bar as a tab. */
export const TAB_ROLES: Record<'list' | 'tab', AccessibilityProps> =
  Platform.OS === 'ios'
    ? { list: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } }
    : { list: { role: 'tablist' }, tab: { role: 'tab' } };
