import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useThreadBadgeCount } from '../../hooks/chat/useThreads';
import { getAccessibleData } from '../../services/requestError';
import { PageTabs } from './PageTabs';
import { type QuerySnapshot, useErrorState } from './QueryState';
import { Screen } from './Screen';
import { SkeletonBlock } from './Skeleton';

interface ScreenPage {
  /** The `tab` route param that selects the page. The page `chat` shows the record's unread count. */
  value: string;
  label: string;
  /** Fills the screen under the tabs, with its own scroll view and footer. */
  content: ReactNode;
}

/** The first page is selected unless the route names another. */
export type ScreenPages = [ScreenPage, ...ScreenPage[]];

interface PagedScreenProps<Data> {
  title: string;
  query: QuerySnapshot<Data>;
  skeleton: ReactNode;
  listPages: (record: Data) => ScreenPages;
  renderAction: (record: Data, pageValue: string) => ReactNode;
  /** `record` is undefined while it loads. */
  renderBanner?: (record: Data | undefined) => ReactNode;
}

/** The screen of a match, team or tournament. */
export function PagedScreen<Data extends { id: string }>(props: PagedScreenProps<Data>): ReactNode {
  const { title, query, skeleton, listPages, renderAction, renderBanner } = props;
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const record = getAccessibleData(query);
  const errorState = useErrorState(query);

  if (record === undefined) {
    return (
      <Screen
        title={title}
        subheader={
          errorState === null && (
            <>
              {renderBanner?.(undefined)}
              <TabsSkeleton />
            </>
          )
        }
      >
        {errorState ?? skeleton}
      </Screen>
    );
  }

  const pages = listPages(record);
  const page = pages.find(({ value }) => value === tab) ?? pages[0];
  return (
    <Screen
      title={title}
      action={renderAction(record, page.value)}
      subheader={
        <PageHeader threadId={record.id} pages={pages} value={page.value} banner={renderBanner?.(record)} />
      }
    >
      {page.content}
    </Screen>
  );
}

interface PageHeaderProps {
  threadId: string;
  pages: ScreenPages;
  value: string;
  banner: ReactNode;
}

function PageHeader({ threadId, pages, value, banner }: PageHeaderProps): ReactNode {
  const isChatOpen = value === 'chat';
  const unreadCount = useThreadBadgeCount(threadId, isChatOpen);
  // On a small phone, the banner and the keyboard together would leave no room for the chat.
  const isTypingMessage = useKeyboardState((keyboard) => keyboard.isVisible) && isChatOpen;

  return (
    <>
      {!isTypingMessage && banner}
      <PageTabs
        tabs={pages.map((page) => ({ ...page, badgeCount: page.value === 'chat' ? unreadCount : 0 }))}
        value={value}
        onChange={selectPage}
      />
    </>
  );
}

export function selectPage(value: string): void {
  router.setParams({ tab: value });
}

function TabsSkeleton(): ReactNode {
  return (
    <View className="h-11 flex-row items-center justify-around">
      <SkeletonBlock className="h-3.5 w-16" />
      <SkeletonBlock className="h-3.5 w-16" />
      <SkeletonBlock className="h-3.5 w-16" />
    </View>
  );
}
