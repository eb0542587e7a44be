import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useInvitePreview } from '../../hooks/invites/useInvites';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { isRefusal } from '../../services/requestError';
import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { joinFacts } from '../../utils/text';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Presents the invite whose link opened the app, or else the app itself. A notice replaces the tagline. */
export function SignInHeading({ hasNotice }: { hasNotice: boolean }): ReactNode {
  const { t } = useTranslation();
  const inviteCode = usePendingRouteStore((state) => state.route?.inviteCode);
  const { data: invite, error } = useInvitePreview(inviteCode);

  if (invite && !isRefusal(error)) {
    return (
      <View className="gap-1">
        <Text variant="label" color="primary-text">
          {invite.heading}
        </Text>
        <Text role="heading" variant="title">
          {invite.name}
        </Text>
        <Text color="foreground-secondary">{joinFacts(...invite.facts)}</Text>
        <Text weight="semibold" className="pt-3">
          {t('signIn.inviteHint')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1}>
        {t('signIn.headline')}
      </Text>
      {!hasNotice && !isRefusal(error) && (
        <Text color="foreground-secondary" className="mb-2">
          {t('signIn.tagline')}
        </Text>
      )}
      {isRefusal(error) && <Notice tone="warning" message={describeError(error)} />}
    </>
  );
}
