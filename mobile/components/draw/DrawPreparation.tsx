import { drawGroups, planFormat, type TournamentDetail, type TournamentTeam } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDrawTournament } from '../../hooks/competition/useCompetitionMutations';
import { describeFormatPlan } from '../../utils/formatPlanText';
import { Button } from '../ui/Button';
import { Crest } from '../ui/Crest';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { GroupSlotsDiagram } from './GroupSlotsDiagram';

export function DrawPreparation({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { teams, pendingRegistrationCount } = tournament;
  const drawTournament = useDrawTournament(tournament.id);
  const planResult = planFormat(tournament, teams.length);
  const teamIds = teams.map((team) => team.id);

  return (
    <>
      <ScrollBody>
        {planResult.isValid ? (
          <PitchCard className="gap-2 p-4">
            <Text variant="label" color="pitch-text">
              {t('draw.plan')}
            </Text>
            <Text variant="section" color="on-dark">
              {describeFormatPlan(planResult.plan)}
            </Text>
            {planResult.plan.groupSizes.length > 1 && (
              <GroupSlotsDiagram groups={drawGroups(planResult.plan, teamIds)} />
            )}
            <Text variant="compact" color="pitch-text">
              {t('draw.planHint')}
            </Text>
          </PitchCard>
        ) : (
          <Notice tone="warning" message={t(`errors.${planResult.errorCode}`)} />
        )}
        {pendingRegistrationCount > 0 && (
          <Notice tone="warning" message={t('draw.pendingTeams', { count: pendingRegistrationCount })} />
        )}
        <Section title={t('draw.teams')} detail={teams.length}>
          <TeamGrid teams={teams} />
        </Section>
      </ScrollBody>
      <Footer note={planResult.isValid ? undefined : t('draw.invalidHint')}>
        <Button
          icon="shuffle"
          label={t('draw.make')}
          isDisabled={!planResult.isValid}
          isLoading={drawTournament.isPending}
          onPress={drawTournament.mutate}
        />
      </Footer>
    </>
  );
}

function TeamGrid({ teams }: { teams: TournamentTeam[] }): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {teams.map((team) => (
        <View key={team.id} className="w-1/3 p-1">
          <View className="grow items-center gap-2 rounded-card border border-border bg-surface px-1 py-3">
            <Crest team={team} />
            <Text variant="caption" weight="semibold" color="foreground" className="text-center">
              {team.name}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
