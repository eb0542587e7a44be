import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { wrapInErrorBoundary } from '../../../components/session/ScreenErrorBoundary';
import { type BottomTab, TabBar } from '../../../components/ui/TabBar';
import { useUnreadMessageCount } from '../../../hooks/chat/useThreads';
import { useTranslation } from '../../../hooks/useTranslation';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={wrapInErrorBoundary}
      tabBar={(props) => <MainTabBar {...props} />}
    />
  );
}

/** Reads the unread count below the navigator, which would otherwise render on each message. */
function MainTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  const tabs: BottomTab[] = [
    { routeName: 'index', label: t('tabs.home'), icon: 'home-outline', selectedIcon: 'home' },
    { routeName: 'discover', label: t('tabs.discover'), icon: 'compass-outline', selectedIcon: 'compass' },
    {
      routeName: 'chats',
      label: t('tabs.chats'),
      icon: 'chatbubbles-outline',
      selectedIcon: 'chatbubbles',
      badgeCount: unreadMessageCount,
    },
    {
      routeName: 'leaderboard',
      label: t('tabs.leaderboard'),
      icon: 'podium-outline',
      selectedIcon: 'podium',
    },
    {
      routeName: 'profile',
      label: t('tabs.profile'),
      icon: 'person-circle-outline',
      selectedIcon: 'person-circle',
    },
  ];

  return <TabBar {...props} tabs={tabs} />;
}
