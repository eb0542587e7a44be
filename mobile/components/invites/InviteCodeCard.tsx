import type { Invite } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useCopyText } from '../../hooks/useCopyText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';

const QR_CODE_SIZE = 208;

interface InviteCodeCardProps {
  invite: Invite;
  /** One line that says what the invite is for; it starts the shared message. */
  summary: string;
}

export function InviteCodeCard({ invite, summary }: InviteCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { colors } = useTheme();
  const qrSheet = useDisclosure();
  const shareInvite = useShareInvite();

  const codeText = (
    <Text
      variant="title"
      isTabular
      selectable
      accessibilityLabel={[...invite.code].join(' ')}
      style={{ letterSpacing: 4 }}
    >
      {invite.code}
    </Text>
  );

  return (
    <Card className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <Text variant="label">{t('invites.code')}</Text>
        {codeText}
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
          <View className="items-center gap-4 py-2">
            <View
              accessible
              role="img"
              aria-label={t('invites.qrLabel')}
              className="rounded-card border border-border bg-on-dark p-5"
            >
              <QrCode
                value={invite.url}
                size={QR_CODE_SIZE}
                color={colors['on-bright']}
                backgroundColor={colors['on-dark']}
              />
            </View>
            {codeText}
          </View>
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
