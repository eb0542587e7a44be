import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { useIsFirstFrame } from './Deferred';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';
import { useRefreshControl } from './useRefreshControl';

const PAGE_MARGIN = 16;
/** How far beyond the viewport rows are mounted, after the first frame. */
const DRAW_DISTANCE = 250;
// By default, FlashList fills its first frame two rows at a time, with a layout pass after each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

type Paging = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'> & {
  fetchNextPage: () => Promise<unknown>;
};

export interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
  /** The result of `usePagedQuery`; the list loads its next page near the end. */
  paging?: Paging;
}

/** The body of a screen whose list is unbounded. */
export function VirtualList<Item>({ onRefresh, paging, ...props }: VirtualListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFirstFrame = useIsFirstFrame();

  function loadNextPage(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage) {
      void paging.fetchNextPage();
    }
  }

  return (
    <FlashList
      drawDistance={isFirstFrame ? 0 : DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a row that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: PAGE_MARGIN, paddingBottom: PAGE_MARGIN + insets.bottom }}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={loadNextPage}
      ListFooterComponent={
        paging?.hasNextPage ? (
          <View className="h-16 justify-center">
            {paging.isFetchNextPageError ? (
              <TextButton label={t('common.tryAgain')} onPress={loadNextPage} />
            ) : (
              <Spinner />
            )}
          </View>
        ) : null
      }
      {...props}
    />
  );
}
