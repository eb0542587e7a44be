import type { Home } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { useTranslation } from '../../hooks/useTranslation';
import { findNextEvent, listUpcomingEvents } from '../../utils/ownEvents';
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
import { NextEventCard, NoMatchCard } from './NextEventCard';

export const HomeContent = memo(function HomeContent({ home }: { home: Home }): ReactNode {
  useRenderOnLanguageChange();
  const now = useNow();
  const hasRecords = Object.values(home).some((value) => Array.isArray(value) && value.length > 0);
  if (!hasRecords) {
    return <EmptyHome />;
  }

  const events = listUpcomingEvents(home.upcomingMatches, home.upcomingFixtures);
  const nextEvent = findNextEvent(events, now);

  return (
    <>
      {nextEvent && <NextEventCard event={nextEvent} />}
      {events.length === 0 && home.invitedMatches.length === 0 && <NoMatchCard />}
      <JoinByCodeField />
      <HomePrompts home={home} />
      <ComingUpSection events={events.filter((event) => event !== nextEvent)} />
      <PushOffer />
      <OwnTournamentsSection tournaments={home.tournaments} />
      <MyTeamsSection teams={home.teams} />
      <PastMatchesSection matches={home.pastMatches} />
    </>
  );
});

/** Whatever waits for the user's answer. */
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
