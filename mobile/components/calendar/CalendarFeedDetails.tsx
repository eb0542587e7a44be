import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useRevokeCalendarFeed } from '../../hooks/calendar/useCalendarFeed';
import { useAdapters } from '../../hooks/useAdapters';
import { useCopyText } from '../../hooks/useCopyText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function CalendarFeedDetails({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const copyText = useCopyText();

  function subscribeToFeed(): void {
    // A calendar app subscribes to a webcal address; an https one would be imported once.
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      toast.showToast({ text: t('calendar.noCalendarApp') }),
    );
  }

  return (
    <>
      <ScrollBody>
        <PitchCard className="gap-2 p-4">
          <Icon name="calendar" size={28} color="pitch-highlight" />
          <Text role="heading" variant="section" color="on-dark">
            {t('calendar.headline')}
          </Text>
          <Text variant="compact" color="pitch-text">
            {t('calendar.intro')}
          </Text>
        </PitchCard>
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="flex-1 gap-1">
              <Text variant="label">{t('calendar.link')}</Text>
              <Text numberOfLines={1}>{url}</Text>
            </View>
            <IconButton
              isOutlined
              icon="copy-outline"
              label={t('calendar.copy')}
              onPress={() => copyText(url, t('calendar.copied'))}
            />
          </View>
          <Notice icon="lock-closed" message={t('calendar.privacy')} />
        </Card>
        <Card className="gap-1">
          <Text weight="semibold">{t('calendar.googleTitle')}</Text>
          <Text variant="meta">{t('calendar.googleSteps')}</Text>
        </Card>
        <RevokeFeedButton />
      </ScrollBody>
      <Footer>
        <Button icon="calendar-outline" label={t('calendar.subscribe')} onPress={subscribeToFeed} />
      </Footer>
    </>
  );
}

function RevokeFeedButton(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const revokeFeed = useRevokeCalendarFeed();

  return (
    <>
      <TextButton label={t('calendar.revoke')} color="danger-text" onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.props}
        isDestructive
        title={t('calendar.revokeQuestion')}
        message={t('calendar.revokeMessage')}
        confirmLabel={t('calendar.revokeConfirm')}
        isLoading={revokeFeed.isPending}
        onConfirm={revokeFeed.mutate}
      />
    </>
  );
}
