import {
  findChampionId,
  type Fixture,
  type GroupStanding,
  listGroupWinners,
  listUndecidedLeadTies,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { getTeamName, listTeamNames } from '../../utils/fixtureTexts';
import { SlotCrest } from '../competition/SlotCrest';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

interface WinnersPreviewProps {
  view: CompetitionView;
  fixtures: Fixture[];
  groups: GroupStanding[];
}

/** The champion, or the group winners, that closing the tournament would name. */
export function WinnersPreview({ view, fixtures, groups }: WinnersPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { format, sport } = view.tournament;
  const championId = findChampionId(fixtures, groups);
  const winnerIds =
    championId === null ? listGroupWinners(format, groups).map(({ teamId }) => teamId) : [championId];
  if (winnerIds.length === 0) {
    return <Notice icon="trophy-outline" message={t('closing.noChampion')} />;
  }
  const [leadTie] = format === 'groups' ? listUndecidedLeadTies(groups) : [];

  return (
    <>
      {leadTie && (
        <Notice
          tone="warning"
          message={t('closing.leadTie', { teams: listTeamNames(view, leadTie.teamIds) })}
        />
      )}
      <PitchCard accessible className="gap-2 p-3">
        <CourtBackdrop sport={sport} />
        <View className="flex-row items-center gap-2">
          <Icon name="trophy" size={16} color="gold" />
          <Text variant="label" color="gold" className="flex-1">
            {t(championId === null ? 'closing.groupWinners' : 'closing.champions')}
          </Text>
        </View>
        {winnerIds.map((teamId) => (
          <View key={teamId} className="flex-row items-center gap-3">
            <SlotCrest team={view.teams.get(teamId)} size={championId === null ? 28 : 44} />
            <Text weight="bold" color="on-dark" className="flex-1">
              {getTeamName(view, teamId)}
            </Text>
          </View>
        ))}
      </PitchCard>
    </>
  );
}
