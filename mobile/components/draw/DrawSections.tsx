import { drawGroups, type FormatPlan, pairKnockoutSeeds, type TournamentTeam } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { i18n } from '../../locales/i18n';
import { getFirstRoundName, getGroupName } from '../../utils/fixtureTexts';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface DrawSectionsProps {
  view: CompetitionView;
  /** Marked, and not pressable. */
  selectedTeamId?: string;
  onSelect?: (team: TournamentTeam) => void;
}

/** The drawn teams with their seeds, by group or by first-round pair. */
export function DrawSections({ view, ...rowProps }: DrawSectionsProps): ReactNode {
  const { teams } = view.tournament;
  const teamIds = teams.map((team) => team.id);
  return listSections(view.plan, teamIds).map((section) => (
    <Field key={section.teamIds[0]} label={section.title}>
      <ListCard>
        {teams
          .filter((team) => section.teamIds.includes(team.id))
          .map((team) => (
            <SeedRow key={team.id} team={team} {...rowProps} />
          ))}
      </ListCard>
    </Field>
  ));
}

function SeedRow({
  team,
  selectedTeamId,
  onSelect,
}: Omit<DrawSectionsProps, 'view'> & { team: TournamentTeam }): ReactNode {
  const { t } = useTranslation();
  const isSelected = team.id === selectedTeamId;
  return (
    <ListRow
      title={team.name}
      subtitle={team.status === 'withdrawn' ? t('standings.withdrawn') : undefined}
      leading={
        <View className="flex-row items-center gap-2">
          <Text variant="meta" isTabular className="min-w-[18px]">
            {team.seed}
          </Text>
          <Crest team={team} size={32} />
        </View>
      }
      trailing={isSelected ? <Badge tone="accent" label={t('draw.swap.moving')} /> : undefined}
      onPress={onSelect && !isSelected ? () => onSelect(team) : undefined}
    />
  );
}

function listSections(plan: FormatPlan, teamIds: string[]): { title: string; teamIds: string[] }[] {
  if (plan.groupSizes.length > 0) {
    return drawGroups(plan, teamIds).map((group) => ({
      title: getGroupName(plan, group.label) ?? i18n.t('draw.teams'),
      teamIds: group.teamIds,
    }));
  }
  return pairKnockoutSeeds(teamIds.length).map((seeds, pairIndex) => {
    const pairIds = teamIds.filter((_teamId, index) => seeds.includes(index + 1));
    return { title: getFirstRoundName(plan, pairIndex, pairIds.length), teamIds: pairIds };
  });
}
