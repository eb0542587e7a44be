import { getMatchEnd, type Home, type UpcomingFixture } from '@cinque/core';
import { isBefore } from 'date-fns/isBefore';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { DocumentPrompts } from '../documents/DocumentPrompts';
import { InvitationPrompts } from '../invitations/InvitationPrompts';
import { JoinByCodeField } from '../invites/JoinByCodeField';
import { ScorePrompts } from '../matches/ScorePrompts';
import { MvpPrompts } from '../mvp/MvpPrompts';
import { PushOffer } from '../notifications/PushOffer';
import { RatingPrompts } from '../ratings/RatingPrompts';
import { JoinRequestPrompts, MyTeamsSection } from '../teams/TeamHomeSections';
import { OwnTournamentsSection } from '../tournaments/OwnTournaments';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TextButton } from '../ui/TextButton';
import { ComingUpSection, PastMatchesSection } from './MatchSections';
import { NextFixtureCard, NextMatchCard, NoMatchCard, type TimedFixture } from './NextMatchCard';
import { listUpcomingRows } from './upcomingRows';

export const HomeContent = memo(function HomeContent({ home }: { home: Home }): ReactNode {
  useRenderOnLanguageChange();
  const now = useNow();
  const hasRecords = Object.values(home).some((value) => Array.isArray(value) && value.length > 0);
  if (!hasRecords) {
    return <EmptyHome />;
  }

  const nextCard = renderNextCard(home, now);
  const laterRows = listUpcomingRows(home).filter((row) => row.key !== nextCard?.key);

  return (
    <>
      {nextCard}
      {!nextCard && laterRows.length === 0 && home.invitedMatches.length === 0 && <NoMatchCard />}
      <JoinByCodeField />
      <HomePrompts home={home} />
      <ComingUpSection rows={laterRows} />
      <PushOffer />
      <OwnTournamentsSection tournaments={home.tournaments} />
      <MyTeamsSection teams={home.teams} />
      <PastMatchesSection matches={home.pastMatches} />
    </>
  );
});

/** Returns the card of the match or fixture that starts first. Its key is the id of that record. */
function renderNextCard(home: Home, now: Date): ReactElement | undefined {
  // A cached Home can list a match or a fixture that has ended since.
  const match = home.upcomingMatches.find(
    (candidate) => candidate.waitlistPosition === null && getMatchEnd(candidate) > now,
  );
  const fixture = home.upcomingFixtures
    .filter(isTimedFixture)
    .find((candidate) => getMatchEnd(candidate) > now);
  if (fixture && (!match || isBefore(fixture.startsAt, match.startsAt))) {
    return <NextFixtureCard key={fixture.id} fixture={fixture} />;
  }
  return match && <NextMatchCard key={match.id} match={match} />;
}

function isTimedFixture(fixture: UpcomingFixture): fixture is TimedFixture {
  return fixture.startsAt !== null && fixture.durationMinutes !== null;
}

/** Whatever waits for the user's answer, one `PromptCard` each. */
function HomePrompts({ home }: { home: Home }): ReactNode {
  return (
    <>
      <MvpPrompts polls={home.openMvpPolls} />
      <InvitationPrompts matches={home.invitedMatches} />
      <ScorePrompts matches={home.matchesAwaitingScore} />
      <DocumentPrompts requests={home.documentRequests} />
      <JoinRequestPrompts teams={home.teams} />
      <RatingPrompts matches={home.matchesToRate} />
    </>
  );
}

function EmptyHome(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <Button icon="add" label={t('home.createMatch')} onPress={() => router.push('/matches/new')} />
      <JoinByCodeField />
      <View className="flex-row flex-wrap justify-center gap-x-8">
        <TextButton label={t('home.findGame')} onPress={() => router.navigate('/discover')} />
        <TextButton label={t('teams.find')} onPress={() => router.push('/teams/search')} />
      </View>
    </EmptyState>
  );
}
