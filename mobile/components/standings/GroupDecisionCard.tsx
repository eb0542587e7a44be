import type { Qualifier } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { QualifiersSheet } from './QualifiersSheet';
import { TieDecisionSheet } from './TieDecisionSheet';
import { findTiePrompt, type TiePrompt } from './tiePrompt';

/** The organizer's next decision after a group's last result: one tie at a time, then the qualifiers. */
export function GroupDecisionCard({ view }: { view: CompetitionView }): ReactNode {
  const standings = useStandings(view.tournament)?.data;
  const tie = standings && findTiePrompt(view, standings);
  const qualifiers = standings?.unconfirmedQualifiers ?? [];
  if (!tie && qualifiers.length === 0) {
    return null;
  }
  return <PendingDecision view={view} tie={tie} qualifiers={qualifiers} />;
}

interface PendingDecisionProps {
  view: CompetitionView;
  tie: TiePrompt | undefined;
  qualifiers: Qualifier[];
}

/** Unmounts after the last decision, so its sheets start closed if a corrected result requires another. */
function PendingDecision({ view, tie, qualifiers }: PendingDecisionProps): ReactNode {
  const { t } = useTranslation();
  const qualifiersSheet = useDisclosure();
  const [editedTie, setEditedTie] = useState<TiePrompt | null>(null);

  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon
          name={tie ? 'swap-vertical' : 'checkmark-circle'}
          color={tie ? 'warning-text' : 'success-text'}
        />
        <Text role="heading" weight="semibold" className="flex-1">
          {t(tie?.isUndecided ? 'standings.ties.heading' : 'standings.qualifiers.heading')}
        </Text>
      </View>
      <Text variant="compact" color="foreground-secondary">
        {tie?.message ?? t('standings.qualifiers.prompt')}
      </Text>
      <View className="flex-row gap-3 pt-2">
        {tie && (
          <Button
            variant={tie.isUndecided ? 'primary' : 'secondary'}
            label={t(tie.isUndecided ? 'standings.ties.decide' : 'standings.ties.change')}
            className="grow"
            onPress={() => setEditedTie(tie)}
          />
        )}
        {qualifiers.length > 0 && (
          <Button
            variant={tie?.isUndecided ? 'secondary' : 'primary'}
            label={t(tie?.isUndecided ? 'standings.qualifiers.title' : 'standings.qualifiers.review')}
            className="grow"
            onPress={qualifiersSheet.open}
          />
        )}
      </View>
      <QualifiersSheet {...qualifiersSheet.props} view={view} qualifiers={qualifiers} />
      {editedTie && <TieDecisionSheet view={view} tie={editedTie} onClose={() => setEditedTie(null)} />}
    </Card>
  );
}
