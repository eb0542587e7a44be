import { findResultBlocker, type Fixture, type TournamentTeam } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useStandings } from '../../hooks/competition/useStandings';
import { useTeamProgress } from '../../hooks/competition/useTeamProgress';
import { applyUnsentResult, useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { formatDateTime, formatDuration, formatTimeZoneNote } from '../../utils/dates';
import { getPitchName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { VenueCard } from '../places/VenueCard';
import { FixtureRatingPrompt } from '../ratings/RatingPrompts';
import { FixtureScorersCard } from '../scorers/FixtureScorersCard';
import { FormGuide } from '../standings/FormGuide';
import { MoveFixtureButton } from '../timetable/MoveFixtureButton';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { Footer } from '../ui/Footer';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { openTournamentTeam, returnToSchedule } from './fixtureNavigation';
import type { FixtureProps } from './FixtureTeams';
import { ResultSheet } from './ResultSheet';
import { Scoreboard } from './Scoreboard';

export function FixtureDetail({
  onRefresh,
  ...props
}: FixtureProps & { onRefresh: () => Promise<unknown> }): ReactNode {
  const { view, fixture } = props;
  const { t } = useTranslation();
  const unsentResult = useUnsentResults().get(fixture.id);
  const teams = [fixture.teamAId, fixture.teamBId].flatMap((teamId) => view.teams.get(teamId) ?? []);
  const isOwnFixture = teams.some(({ id }) => id === view.ownTeamId);

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <Scoreboard view={view} fixture={applyUnsentResult(fixture, unsentResult)} />
        {unsentResult && (
          <Notice
            tone={unsentResult.refusal ? 'danger' : 'warning'}
            icon="cloud-offline-outline"
            message={unsentResult.refusal ? describeError(unsentResult.refusal) : t('results.waitingHint')}
          />
        )}
        {fixture.status === 'played' && isOwnFixture && <FixtureRatingPrompt matchId={fixture.id} />}
        <FixtureScorersCard {...props} />
        <FixtureFacts {...props} />
        {teams.length > 0 && (
          <ListCard>
            {teams.map((team) => (
              <TeamRecordRow key={team.id} {...props} team={team} />
            ))}
          </ListCard>
        )}
        <VenueCard venue={view.tournament.venue} />
      </ScrollBody>
      {view.canManage && <ResultFooter {...props} />}
    </>
  );
}

function FixtureFacts({ view, fixture }: FixtureProps): ReactNode {
  const { tournament, canManage } = view;
  const { t } = useTranslation();
  const now = useNow();
  const { startsAt, durationMinutes } = fixture;
  const { venue } = tournament;

  return (
    <ListCard>
      {(startsAt !== null || fixture.status === 'pending') && (
        <ListRow
          title={startsAt === null ? t('fixtures.noKickOff') : formatDateTime(startsAt, venue.timeZone, now)}
          subtitle={joinFacts(
            startsAt && formatTimeZoneNote(startsAt, venue),
            getPitchName(fixture),
            durationMinutes !== null && formatDuration(durationMinutes),
          )}
          leading={<IconTile icon="time-outline" tone="neutral" />}
          action={
            canManage && fixture.status === 'pending' && <MoveFixtureButton view={view} fixture={fixture} />
          }
        />
      )}
      <ListRow
        title={tournament.name}
        subtitle={t('fixtures.fullSchedule')}
        leading={<IconTile icon="trophy" />}
        onPress={() => returnToSchedule(tournament.id)}
      />
    </ListCard>
  );
}

function TeamRecordRow({ view, fixture, team }: FixtureProps & { team: TournamentTeam }): ReactNode {
  const describeProgress = useTeamProgress(view.tournament);
  const groups = useStandings(view.tournament)?.data?.groups ?? [];
  const form = groups.flatMap(({ rows }) => rows).find(({ teamId }) => teamId === team.id)?.form ?? [];

  return (
    <ListRow
      title={team.name}
      subtitle={describeProgress(team) ?? undefined}
      leading={<Crest team={team} />}
      footer={fixture.stage === 'group' && form.length > 0 && <FormGuide form={form} />}
      onPress={() => openTournamentTeam(team.id, view.tournament.id)}
    />
  );
}

function ResultFooter({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const [editedFixture, setEditedFixture] = useState<Fixture | null>(null);
  const blocker = findResultBlocker(fixture);
  const isPending = fixture.status === 'pending';

  return (
    <Footer note={blocker ? t(`errors.${blocker}`) : undefined}>
      <Button
        variant={isPending ? 'primary' : 'secondary'}
        label={t(isPending ? 'results.enter' : 'results.correct')}
        isDisabled={blocker !== null}
        onPress={() => setEditedFixture(fixture)}
      />
      {editedFixture && (
        <ResultSheet view={view} fixture={editedFixture} onClose={() => setEditedFixture(null)} />
      )}
    </Footer>
  );
}
