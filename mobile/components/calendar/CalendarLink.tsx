import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRevokeCalendarFeed } from '../../hooks/calendar/useCalendarFeed';
import { useCopyText } from '../../hooks/useCopyText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const GOOGLE_STEPS = ['copy', 'open', 'paste'] as const;

/** The address of the feed, how to add it by hand, and how to revoke it. */
export function CalendarLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <>
      <Card className="gap-3">
        <View accessible className="flex-row items-center gap-3">
          <IconTile icon="link" tone="success" />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{t('calendar.link')}</Text>
            <Text variant="meta">{t('calendar.privacy')}</Text>
          </View>
        </View>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('calendar.copy')}
          onPress={() => copyText(url, t('calendar.copied'))}
        />
      </Card>
      <Section title={t('calendar.googleTitle')}>
        <Card className="gap-3">
          {GOOGLE_STEPS.map((step, index) => (
            <View key={step} accessible className="flex-row items-center gap-3">
              <View className="size-7 items-center justify-center rounded-full bg-accent/15">
                <Text variant="caption" weight="semibold" color="accent-text">
                  {index + 1}
                </Text>
              </View>
              <Text variant="compact" color="foreground-secondary" className="flex-1">
                {t(`calendar.googleSteps.${step}`)}
              </Text>
            </View>
          ))}
          <Text variant="meta">{t('calendar.googleDelay')}</Text>
        </Card>
      </Section>
      <RevokeFeedButton />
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
