import {
  type FormatPlan,
  type FormatPlanErrorCode,
  planFormat,
  type TournamentDetail,
  type TournamentTeam,
} from '@cinque/core';
import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDrawTournament } from '../../hooks/competition/useCompetitionMutations';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeFormatPlan } from '../../utils/formatPlanText';
import { EditTournamentSheet } from '../tournamentForm/EditTournamentSheet';
import { FormatPlanDiagram } from '../tournamentForm/FormatPlanDiagram';
import { Button } from '../ui/Button';
import { Crest } from '../ui/Crest';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function DrawPreparation({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { teams, pendingRegistrationCount } = tournament;
  const drawTournament = useDrawTournament(tournament.id);
  const planResult = planFormat(tournament, teams.length);
  if (!planResult.isValid) {
    return <ImpossibleDrawState tournament={tournament} errorCode={planResult.errorCode} />;
  }

  return (
    <>
      <ScrollBody>
        {pendingRegistrationCount > 0 && (
          <Notice tone="warning" message={t('draw.pendingTeams', { count: pendingRegistrationCount })} />
        )}
        <PlanCard plan={planResult.plan} />
        <Section title={t('draw.teams')} detail={teams.length}>
          <TeamGrid teams={teams} />
        </Section>
      </ScrollBody>
      <Footer>
        <Button
          icon="shuffle"
          label={t('draw.make')}
          isLoading={drawTournament.isPending}
          onPress={drawTournament.mutate}
        />
      </Footer>
    </>
  );
}

function ImpossibleDrawState({
  tournament,
  errorCode,
}: {
  tournament: TournamentDetail;
  errorCode: FormatPlanErrorCode;
}): ReactNode {
  const { t } = useTranslation();
  const editSheet = useFormSheet(`change-format:${tournament.id}`);
  const teamCount = tournament.teams.length;
  const hasTooFewTeams = errorCode === 'FORMAT_TOO_FEW_TEAMS';

  return (
    <ScrollBody>
      <EmptyState
        icon="shuffle"
        title={hasTooFewTeams ? t('draw.tooFewTeams') : t('draw.formatMismatch', { teamCount })}
        message={t(`errors.${errorCode}`)}
      >
        {!hasTooFewTeams && <Button label={t('draw.changeFormat')} onPress={editSheet.open} />}
        <Button
          variant={hasTooFewTeams ? 'primary' : 'secondary'}
          label={t('draw.getTeams')}
          onPress={() => router.dismissTo(`/tournaments/${tournament.id}/console`)}
        />
      </EmptyState>
      {/* The form validates the format against maxTeams, so it starts from the teams that are in. */}
      <EditTournamentSheet
        {...editSheet.props}
        tournament={{ ...tournament, maxTeams: teamCount }}
        initialPage="format"
      />
    </ScrollBody>
  );
}

function PlanCard({ plan }: { plan: FormatPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <PitchCard className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="label" color="pitch-text">
          {t('draw.plan')}
        </Text>
        <Text weight="bold" color="on-dark">
          {describeFormatPlan(plan)}
        </Text>
      </View>
      <FormatPlanDiagram plan={plan} />
      <Text variant="meta" color="pitch-text">
        {t('draw.planHint')}
      </Text>
    </PitchCard>
  );
}

function TeamGrid({ teams }: { teams: TournamentTeam[] }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {teams.map((team) => (
        <View key={team.id} className={clsx('p-1', isNarrow ? 'w-1/2' : 'w-1/3')}>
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
