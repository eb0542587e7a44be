import type { ThreadOwnerType } from '@cinque/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** Holds a state without messages. It scrolls when the keyboard leaves little room, and a tap closes the keyboard. */
export function ChatPlaceholder({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow" alwaysBounceVertical={false}>
      {children}
    </ScrollView>
  );
}

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="grow justify-end gap-3">
        <SkeletonBlock className="ml-10 h-14 w-56" />
        <SkeletonBlock className="ml-10 h-9 w-44" />
        <SkeletonBlock className="h-9 w-36 self-end" />
        <SkeletonBlock className="ml-10 h-14 w-52" />
        <SkeletonBlock className="h-9 w-48 self-end" />
      </View>
    </Skeleton>
  );
}

export interface MembersOnlyStateProps {
  ownerType: ThreadOwnerType;
  /** Opens the tab on which the user can join or register. */
  onShowJoin: () => void;
}

export function MembersOnlyState({ ownerType, onShowJoin }: MembersOnlyStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChatPlaceholder>
      <View className="grow px-4">
        <EmptyState
          icon="lock-closed-outline"
          title={t(`chat.lockedTitle.${ownerType}`)}
          message={t(`chat.lockedHint.${ownerType}`)}
        >
          <Button variant="secondary" label={t(`chat.lockedAction.${ownerType}`)} onPress={onShowJoin} />
        </EmptyState>
      </View>
    </ChatPlaceholder>
  );
}
