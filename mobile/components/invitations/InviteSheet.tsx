import type { Invite, InviteTarget } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useInvitationCandidates, useSendInvitations } from '../../hooks/invitations/useInvitations';
import { useShareInvite } from '../../hooks/invites/useInvites';
import { useAdapters } from '../../hooks/useAdapters';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { playSuccessHaptic } from '../../utils/haptics';
import { InviteQrCode } from '../invites/InviteQrCode';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CandidatePicker } from './CandidatePicker';

const QR_CODE_SIZE = 152;

export interface InviteSubject extends InviteTarget {
  invite: Invite;
  /** One line that says what the invite is for; it starts the shared message. */
  summary: string;
}

export function InviteSheet({ isOpen, onClose, ...subject }: InviteSubject & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      title={t('invitations.title')}
      subtitle={subject.summary}
      isOpen={isOpen}
      onClose={onClose}
    >
      <InviteForm {...subject} onSent={onClose} />
    </Sheet>
  );
}

function InviteForm({
  invite,
  summary,
  onSent,
  ...target
}: InviteSubject & { onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const shareInvite = useShareInvite();
  const candidatesQuery = useInvitationCandidates(target);
  const sendInvitations = useSendInvitations(target);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  const hasNoCandidates = candidatesQuery.data?.length === 0;

  function confirmSent(): void {
    playSuccessHaptic();
    toast.showToast({ text: t('invitations.sent', { count }) });
    onSent();
  }

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <QueryState query={candidatesQuery} skeleton={<Skeleton cardHeights={[48]} rowCount={6} />}>
          {(candidates) =>
            hasNoCandidates ? (
              <NoContactsState invite={invite} />
            ) : (
              <CandidatePicker candidates={candidates} selectedIds={selectedIds} onChange={setSelectedIds} />
            )
          }
        </QueryState>
      </View>
      <SheetFooter>
        <View className="flex-row gap-3">
          <Button
            variant={hasNoCandidates ? 'primary' : 'secondary'}
            icon="share-outline"
            label={t('invitations.shareLink')}
            className={hasNoCandidates ? 'flex-1' : undefined}
            onPress={() => shareInvite(invite, summary)}
          />
          {!hasNoCandidates && (
            <Button
              label={count === 0 ? t('invitations.choosePlayers') : t('invitations.send', { count })}
              isDisabled={count === 0}
              isLoading={sendInvitations.isPending}
              className="flex-1"
              onPress={() => sendInvitations.mutate(selectedIds, { onSuccess: confirmSent })}
            />
          )}
        </View>
      </SheetFooter>
    </>
  );
}

function NoContactsState({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetBody>
      <View className="gap-2 px-2 pt-4">
        <Text role="heading" variant="section" className="text-center">
          {t('invitations.emptyTitle')}
        </Text>
        <Text color="foreground-secondary" className="text-center">
          {t('invitations.emptyMessage')}
        </Text>
      </View>
      <InviteQrCode invite={invite} size={QR_CODE_SIZE} />
    </SheetBody>
  );
}
