import type { Invite } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useCopyText } from '../../hooks/useCopyText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { InviteCodeText, InviteQrCode } from './InviteQrCode';

const QR_CODE_SIZE = 208;

interface InviteCodeCardProps {
  invite: Invite;
  /** One line that says what the invite is for; it starts the shared message. */
  summary: string;
}

export function InviteCodeCard({ invite, summary }: InviteCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const qrSheet = useDisclosure();
  const shareInvite = useShareInvite();

  return (
    <Card className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <Text variant="label">{t('invites.code')}</Text>
        <InviteCodeText code={invite.code} />
      </View>
      <IconButton
        isOutlined
        icon="copy-outline"
        label={t('invites.copy')}
        onPress={() => copyText(invite.code, t('invites.copied'))}
      />
      <IconButton isOutlined icon="qr-code-outline" label={t('invites.showQrCode')} onPress={qrSheet.open} />

      <Sheet {...qrSheet.props} title={t('invites.qrTitle')} subtitle={summary}>
        <SheetBody>
          <InviteQrCode invite={invite} size={QR_CODE_SIZE} />
        </SheetBody>
        <SheetFooter>
          <Button
            icon="share-outline"
            label={t('invites.share')}
            onPress={() => shareInvite(invite, summary)}
          />
        </SheetFooter>
      </Sheet>
    </Card>
  );
}
