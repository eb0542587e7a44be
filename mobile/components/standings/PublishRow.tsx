import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePublishStandings } from '../../hooks/competition/useCompetitionMutations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Tells an organizer that the standings are unpublished, and publishes them. */
export function PublishRow({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const publishStandings = usePublishStandings(tournamentId);

  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name="eye-off-outline" size={18} color="foreground-muted" />
      <Text variant="meta" color="foreground-secondary" className="flex-1">
        {t('standings.publish.prompt')}
      </Text>
      <TextButton label={t('standings.publish.action')} onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.props}
        title={t('standings.publish.title')}
        message={t('standings.publish.message')}
        confirmLabel={t('standings.publish.confirm')}
        isLoading={publishStandings.isPending}
        onConfirm={() => publishStandings.mutate()}
      />
    </View>
  );
}
