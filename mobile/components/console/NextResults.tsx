import { type Fixture, isReadyToPlay, type TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useSquadPrefetch } from '../../hooks/scorers/useScorerCandidates';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeDate, toLocalDateTime } from '../../utils/dates';
import { getPairingName } from '../../utils/fixtureTexts';
import { returnToSchedule } from '../competition/fixtureNavigation';
import { FixtureRow } from '../competition/FixtureRow';
import { ResultSheet } from '../competition/ResultSheet';
import { compareKickOffs } from '../competition/scheduleItems';
import { OrganizerPrompts } from '../standings/OrganizerPrompts';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CloseTournamentButton } from './CloseTournament';

const MAX_NEXT_FIXTURES = 2;

/** The console's part for a running tournament: what the tables need, the next fixtures and the latest result. */
export function NextResultsSection({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const view = useCompetitionView(tournament);
  const scheduleQuery = useSchedule(tournament.id);
  const [editedFixture, setEditedFixture] = useState<Fixture | null>(null);
  useSquadPrefetch(view);

  return (
    <>
      <OrganizerPrompts view={view} />
      <QueryState query={scheduleQuery} skeleton={<SkeletonBlock className="h-56" />}>
        {({ fixtures }) =>
          fixtures.length > 0 && (
            <ResultLists view={view} fixtures={fixtures} onEnterResult={setEditedFixture} />
          )
        }
      </QueryState>
      {editedFixture && (
        <ResultSheet view={view} fixture={editedFixture} onClose={() => setEditedFixture(null)} />
      )}
    </>
  );
}

interface ResultListsProps {
  view: CompetitionView;
  fixtures: Fixture[];
  onEnterResult: (fixture: Fixture) => void;
}

function ResultLists({ fixtures, ...rowProps }: ResultListsProps): ReactNode {
  const { t } = useTranslation();
  const { id } = rowProps.view.tournament;
  const unsentResults = useUnsentResults();
  const nextFixtures = useNextFixtures(id).slice(0, MAX_NEXT_FIXTURES);
  const fixtureCount = fixtures.filter(({ status }) => status !== 'bye').length;
  const pendingCount = fixtures.filter(({ status }) => status === 'pending').length;
  const latestFixture = fixtures
    .filter(
      (fixture) => unsentResults.has(fixture.id) || (fixture.status !== 'pending' && !fixture.isAutomatic),
    )
    .sort(compareKickOffs)
    .at(-1);

  return (
    <Section
      title={t('results.title')}
      detail={t('standings.progress', { settledCount: fixtureCount - pendingCount, fixtureCount })}
      action={{ label: t('common.seeAll'), onPress: () => returnToSchedule(id) }}
    >
      {pendingCount === 0 && <Notice tone="success" message={t('results.allEntered')} />}
      {nextFixtures.length > 0 && <NextFixtureList fixtures={nextFixtures} {...rowProps} />}
      {latestFixture && (
        <Field label={t('organizerConsole.latestResult')}>
          <ListCard>
            <FixtureRow
              fixture={latestFixture}
              unsentResult={unsentResults.get(latestFixture.id)}
              {...rowProps}
            />
          </ListCard>
        </Field>
      )}
    </Section>
  );
}

function NextFixtureList({ fixtures, ...rowProps }: ResultListsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = rowProps.view.tournament.venue;
  const firstKickOff = fixtures[0]?.startsAt;
  const headingDate = firstKickOff ? toLocalDateTime(firstKickOff, timeZone).date : undefined;

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label">{t('results.upNext')}</Text>
        {headingDate !== undefined && (
          <Text variant="meta">{formatRelativeDate(headingDate, timeZone, now)}</Text>
        )}
      </View>
      <ListCard>
        {fixtures.map((fixture) => (
          <FixtureRow key={fixture.id} fixture={fixture} headingDate={headingDate} {...rowProps} />
        ))}
      </ListCard>
    </View>
  );
}

/** Offers the next result, and closing after the last. An open sheet outlasts a result by another organizer. */
export function NextResultFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const fixtures = useSchedule(tournament.id).data?.fixtures ?? [];
  const isSettled = fixtures.length > 0 && fixtures.every(({ status }) => status !== 'pending');
  const isNarrow = useIsNarrow();
  const [nextFixture] = useNextFixtures(tournament.id);
  const [editedFixture, setEditedFixture] = useState<Fixture | null>(null);

  return (
    <>
      {isSettled && (
        <Footer>
          <CloseTournamentButton tournament={tournament} />
        </Footer>
      )}
      {nextFixture && (
        <Footer note={isNarrow ? undefined : getPairingName(view, nextFixture)}>
          <Button label={t('results.enterNext')} onPress={() => setEditedFixture(nextFixture)} />
        </Footer>
      )}
      {editedFixture && (
        <ResultSheet view={view} fixture={editedFixture} onClose={() => setEditedFixture(null)} />
      )}
    </>
  );
}

/** Returns the fixtures that can take a result and have none in the outbox, soonest first. */
function useNextFixtures(tournamentId: string): Fixture[] {
  const fixtures = useSchedule(tournamentId).data?.fixtures ?? [];
  const unsentResults = useUnsentResults();
  return fixtures
    .filter((fixture) => isReadyToPlay(fixture) && !unsentResults.has(fixture.id))
    .sort(compareKickOffs);
}
