import { drawGroups, type FormatPlan, pairKnockoutSeeds, type TournamentTeam } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { getFirstRoundName, getGroupName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { Crest } from '../ui/Crest';
import { useIsFirstFrame } from '../ui/Deferred';
import { PitchCard } from '../ui/PitchCard';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FIRST_FRAME_SECTION_COUNT = 4;

interface TeamSelection {
  /** Marked, and not pressable. */
  selectedTeamId?: string;
  /** Shows the progress of the request that pressing this team started. */
  pendingTeamId?: string;
  onSelect?: (team: TournamentTeam) => void;
}

/** The drawn teams with their seeds, on one pitch per group or first-round pair. */
export function DrawSections({ view, ...selection }: TeamSelection & { view: CompetitionView }): ReactNode {
  const { teams, sport } = view.tournament;
  const teamIds = teams.map((team) => team.id);
  const sections = listSections(view.plan, teamIds);
  const mountedSections = useIsFirstFrame() ? sections.slice(0, FIRST_FRAME_SECTION_COUNT) : sections;

  return mountedSections.map((section) => (
    <PitchCard key={section.teamIds[0]} role="group" aria-label={section.title} className="p-1">
      <CourtBackdrop sport={sport} />
      <Text role="heading" variant="header" color="on-dark" className="px-3 pb-1.5 pt-2.5">
        {section.title}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {teams
          .filter((team) => section.teamIds.includes(team.id))
          .map((team) => (
            <SeedTile key={team.id} team={team} {...selection} />
          ))}
      </View>
    </PitchCard>
  ));
}

function SeedTile({
  team,
  selectedTeamId,
  pendingTeamId,
  onSelect,
}: TeamSelection & { team: TournamentTeam }): ReactNode {
  const { t } = useTranslation();
  const isSelected = team.id === selectedTeamId;
  const note = joinFacts(
    isSelected && t('draw.swap.moving'),
    team.status === 'withdrawn' && t('standings.withdrawn'),
  );

  return (
    <Touchable
      aria-label={joinFacts(team.name, t('draw.seed', { seed: team.seed }), note)}
      aria-busy={team.id === pendingTeamId}
      disabled={isSelected || !onSelect}
      className="w-1/2 p-1"
      onPress={() => onSelect?.(team)}
    >
      <View
        className={clsx(
          'grow items-center gap-1 rounded-control border bg-overlay/30 px-0.5 pb-2 pt-2.5',
          isSelected ? 'border-gold' : 'border-on-dark/10',
        )}
      >
        <Crest team={team} size={40} />
        <Text variant="meta" weight="semibold" color="on-dark" className="text-center">
          {team.name}
        </Text>
        {note ? (
          <Text variant="caption" weight="semibold" color="gold">
            {note}
          </Text>
        ) : null}
        <Text variant="caption" color="pitch-text" isTabular className="absolute left-2.5 top-2">
          {team.seed}
        </Text>
        {team.id === pendingTeamId && (
          <View className="absolute right-2 top-2">
            <Spinner color="on-dark" />
          </View>
        )}
      </View>
    </Touchable>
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
