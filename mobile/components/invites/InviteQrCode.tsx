import type { Invite } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';

/** The QR code of the invite link, `size` points wide, above the code. */
export function InviteQrCode({ invite, size }: { invite: Invite; size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="items-center gap-3 pt-2">
      <View
        accessible
        role="img"
        aria-label={t('invites.qrLabel')}
        className="rounded-card border border-border bg-on-dark p-5"
      >
        <QrCode
          value={invite.url}
          size={size}
          color={colors['on-bright']}
          backgroundColor={colors['on-dark']}
        />
      </View>
      <InviteCodeText code={invite.code} />
    </View>
  );
}

/** A screen reader spells the code. It is large already, and must stay on one line, so it does not scale. */
export function InviteCodeText({ code }: { code: string }): ReactNode {
  return (
    <Text
      variant="title"
      isTabular
      selectable
      maxFontSizeMultiplier={1}
      accessibilityLabel={[...code].join(' ')}
      style={{ letterSpacing: 3 }}
    >
      {code}
    </Text>
  );
}
