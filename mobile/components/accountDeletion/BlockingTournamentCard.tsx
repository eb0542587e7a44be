import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { CancelTournamentDialog } from '../console/CancelTournamentDialog';
import { AppointOrganizerSheet } from '../organizers/AppointOrganizerSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface BlockingTournamentCardProps {
  id: string;
  name: string;
  /** Runs for each new version of the tournament, any of which may end the block. */
  onChange: () => Promise<unknown>;
}

/** A transfer appoints a second organizer; the deletion then removes the first. */
export function BlockingTournamentCard({ id, name, onChange }: BlockingTournamentCardProps): ReactNode {
  const { t } = useTranslation();
  const transferSheet = useDisclosure();
  const cancelDialog = useDisclosure();
  const tournament = useTournament(id).data;
  const version = tournament?.version;

  useEffect(() => {
    if (version !== undefined) {
      void onChange();
    }
  }, [version, onChange]);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="trophy" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{name}</Text>
          <Text variant="meta" color="warning-text">
            {t('accountDeletion.blockedHint')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t('organizerConsole.cancel')}
          onPress={cancelDialog.open}
        />
        <Button
          className="grow"
          label={t('accountDeletion.transfer')}
          isDisabled={tournament === undefined}
          onPress={transferSheet.open}
        />
      </View>
      <CancelTournamentDialog {...cancelDialog.props} tournament={{ id, name }} />
      {tournament && (
        <AppointOrganizerSheet
          {...transferSheet.props}
          title={t('accountDeletion.transferTitle')}
          tournament={tournament}
        />
      )}
    </Card>
  );
}
