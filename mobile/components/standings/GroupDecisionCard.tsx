import { listDecidableTies, listTiedNextPlacedIds, type Standings } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { listTeamNames } from '../../utils/fixtureTexts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { QualifiersSheet } from './QualifiersSheet';
import { TieDecisionSheet } from './TieDecisionSheet';

interface TiePrompt {
  teamIds: string[];
  message: string;
  /** True for a tie within a group that only the seed order breaks. */
  isUndecided: boolean;
}

/** The organizer's next decision after a group's last result: one tie at a time, then the qualifiers. */
export function GroupDecisionCard({ view }: { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  const standings = useStandings(view.tournament)?.data;
  const qualifiersSheet = useDisclosure();
  const [editedTie, setEditedTie] = useState<TiePrompt | null>(null);
  const tie = standings && findTiePrompt(view, standings);
  const qualifiers = standings?.unconfirmedQualifiers ?? [];
  if (!tie && qualifiers.length === 0) {
    return null;
  }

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

/** A tie within a group comes first, because its decision can change which teams are next-placed. */
function findTiePrompt(
  view: CompetitionView,
  { groups, unconfirmedQualifiers }: Standings,
): TiePrompt | undefined {
  const groupTie = groups.flatMap(listDecidableTies).find(({ rule }) => rule === 'seed');
  if (groupTie) {
    const message = i18n.t('standings.ties.prompt', { teams: listTeamNames(view, groupTie.teamIds) });
    return { teamIds: groupTie.teamIds, message, isUndecided: true };
  }
  if (unconfirmedQualifiers.length === 0) {
    return undefined;
  }

  const withdrawnTeams = view.tournament.teams.filter(({ status }) => status === 'withdrawn');
  const teamIds = listTiedNextPlacedIds(
    view.plan,
    groups,
    withdrawnTeams.map(({ id }) => id),
  );
  const eliminatedIds = teamIds.filter((id) => !unconfirmedQualifiers.some(({ teamId }) => teamId === id));
  const message = i18n.t('standings.qualifiers.tie', {
    teams: listTeamNames(view, teamIds),
    eliminated: listTeamNames(view, eliminatedIds),
  });
  return teamIds.length > 0 ? { teamIds, message, isUndecided: false } : undefined;
}
