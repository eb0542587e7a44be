import { type GroupStanding, isGroupFinished, listTies, type Tie } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { getTeamName, listTeamNames } from '../../utils/fixtureTexts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TieDecisionSheet } from './TieDecisionSheet';

/** Says why each tie of `group` fell as it did. */
export function TieNotes({ view, group }: { view: CompetitionView; group: GroupStanding }): ReactNode {
  const { t } = useTranslation();
  const [editedTie, setEditedTie] = useState<Tie | null>(null);
  // Teams that have not played are level by default, which needs no explanation.
  const ties = listTies(group.rows).filter((tie) =>
    group.rows.some((row) => row.played > 0 && tie.teamIds.includes(row.teamId)),
  );

  return (
    <>
      {ties.map((tie) => (
        <View key={tie.teamIds.join()} className="flex-row items-center gap-2">
          <Icon name="information-circle-outline" size={16} color="foreground-muted" />
          <Text variant="meta" className="flex-1">
            {describeTie(view, tie)}
          </Text>
          {view.canManage && tie.rule === 'decision' && isGroupFinished(group) && (
            <TextButton label={t('standings.ties.change')} onPress={() => setEditedTie(tie)} />
          )}
        </View>
      ))}
      {editedTie && <TieDecisionSheet view={view} tie={editedTie} onClose={() => setEditedTie(null)} />}
    </>
  );
}

function describeTie(view: CompetitionView, { rule, teamIds, score }: Tie): string {
  if (score) {
    const [higher, lower] = teamIds.map((teamId) => getTeamName(view, teamId));
    return i18n.t('standings.ties.directResult', { higher, lower, score: score.join('–') });
  }
  return i18n.t(`standings.ties.${rule}`, { teams: listTeamNames(view, teamIds) });
}
