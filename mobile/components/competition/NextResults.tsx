import { type Fixture, isReadyToPlay, type TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useSquadPrefetch } from '../../hooks/scorers/useScorerCandidates';
import { getPairingName } from '../../utils/fixtureTexts';
import { CloseTournamentButton } from '../mvp/CloseTournament';
import { OrganizerPrompts } from '../standings/OrganizerPrompts';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { returnToSchedule } from './fixtureNavigation';
import { FixtureRow } from './FixtureRow';
import { ResultSheet } from './ResultSheet';
import { compareKickOffs } from './scheduleItems';

const MAX_LISTED_FIXTURES = 2;

/** The console's part for a running tournament: what the tables need, and the next fixtures to settle. */
export function NextResultsSection({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const fixtures = useSchedule(tournament.id).data?.fixtures ?? [];
  const nextFixtures = useNextFixtures(tournament.id).slice(0, MAX_LISTED_FIXTURES);
  const [editedFixture, setEditedFixture] = useState<Fixture | null>(null);
  const settledCount = fixtures.filter((fixture) => fixture.status !== 'pending').length;
  useSquadPrefetch(view);

  return (
    <>
      <OrganizerPrompts view={view} />
      {fixtures.length > 0 && (
        <Section
          title={t('results.title')}
          detail={t('standings.progress', { settledCount, fixtureCount: fixtures.length })}
          action={{ label: t('common.seeAll'), onPress: () => returnToSchedule(tournament.id) }}
        >
          {settledCount === fixtures.length ? (
            <Notice tone="success" message={t('results.allEntered')} />
          ) : (
            <ListCard>
              {nextFixtures.map((fixture) => (
                <FixtureRow key={fixture.id} view={view} fixture={fixture} onEnterResult={setEditedFixture} />
              ))}
            </ListCard>
          )}
        </Section>
      )}
      {editedFixture && (
        <ResultSheet view={view} fixture={editedFixture} onClose={() => setEditedFixture(null)} />
      )}
    </>
  );
}

/** Offers the next result, and closing after the last. An open sheet outlasts a result by another organizer. */
export function NextResultFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const fixtures = useSchedule(tournament.id).data?.fixtures ?? [];
  const isSettled = fixtures.length > 0 && fixtures.every(({ status }) => status !== 'pending');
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
        <Footer note={getPairingName(view, nextFixture)}>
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
