import type { Fixture, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getRoundName } from '../../utils/fixtureTexts';
import { describeTournamentPhase } from '../../utils/tournamentTexts';
import { Badge } from '../ui/Badge';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { Crest } from '../ui/Crest';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';

const MAX_CREST_COUNT = 4;

/** The head of Overview before the draw: the state of registration and the filled spots. */
export function RegistrationStageCard({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { phase, approvedTeamCount } = useTournamentProgress(tournament);
  const { maxTeams, teams } = tournament;

  return (
    <StageCard
      tournament={tournament}
      stageName={t('overview.beforeDraw')}
      filledCount={approvedTeamCount}
      totalCount={maxTeams}
      progressText={t('tournaments.teamsEntered', { approvedTeamCount, maxTeams })}
      crests={teams.slice(-MAX_CREST_COUNT).map((team) => (
        <Crest key={team.id} team={team} size={26} />
      ))}
    >
      <Text role="heading" variant="section" color="on-dark">
        {describeTournamentPhase(tournament, phase, now)}
      </Text>
    </StageCard>
  );
}

interface RoundStageCardProps {
  tournament: TournamentDetail;
  fixtures: Fixture[];
  /** Undefined once every fixture is settled. */
  currentFixture: Fixture | undefined;
}

/** The head of Overview while the tournament runs: the current round and the played fixtures. */
export function RoundStageCard({ tournament, fixtures, currentFixture }: RoundStageCardProps): ReactNode {
  const { t } = useTranslation();
  const settledCount = fixtures.filter(({ status }) => status !== 'pending').length;
  const isGroupStage = (currentFixture ?? fixtures.at(-1))?.stage === 'group';

  return (
    <StageCard
      tournament={tournament}
      stageName={t(isGroupStage ? 'overview.groupStage' : 'overview.knockoutStage')}
      filledCount={settledCount}
      totalCount={fixtures.length}
      progressText={t('standings.progress', { settledCount, fixtureCount: fixtures.length })}
    >
      <Text role="heading" variant="title" color="on-dark">
        {currentFixture ? getRoundName(currentFixture) : t('overview.allPlayed')}
      </Text>
    </StageCard>
  );
}

interface StageCardProps {
  tournament: TournamentDetail;
  stageName: string;
  filledCount: number;
  totalCount: number;
  progressText: string;
  crests?: ReactNode;
  /** The heading. */
  children: ReactNode;
}

function StageCard({
  tournament,
  stageName,
  progressText,
  crests,
  children,
  ...counts
}: StageCardProps): ReactNode {
  const { t } = useTranslation();
  const { phase } = useTournamentProgress(tournament);

  return (
    <PitchCard className="gap-1 p-4">
      <CourtBackdrop sport={tournament.sport} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="pitch-highlight">
          {stageName}
        </Text>
        <Badge
          tone="onDark"
          icon={phase === 'running' ? 'ellipse' : undefined}
          label={t(`tournamentPhases.${phase}.label`)}
        />
      </View>
      {children}
      {/* The progress bar speaks the same text. */}
      <View aria-hidden className="flex-row items-center gap-1 pb-2">
        <Text variant="compact" color="pitch-text" className="flex-1">
          {progressText}
        </Text>
        {crests}
      </View>
      <ProgressSegments isOnPitch {...counts} label={progressText} />
    </PitchCard>
  );
}
