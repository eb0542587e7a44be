import { DEFAULT_SPORT, type MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHomeMatchUpdates } from '../../hooks/home/useHome';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, formatTimeZoneNote } from '../../utils/dates';
import { getPitchName, getRoundName, getUpcomingPairingName } from '../../utils/fixtureTexts';
import { formatCountdown, getMatchTitle } from '../../utils/matchTexts';
import { isFixture, type TimedEvent, type TimedFixture } from '../../utils/ownEvents';
import { joinFacts } from '../../utils/text';
import { openFixture } from '../competition/fixtureNavigation';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function NextEventCard({ event }: { event: TimedEvent }): ReactNode {
  return isFixture(event) ? <NextFixtureCard fixture={event} /> : <NextMatchCard match={event} />;
}

function NextMatchCard({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  useHomeMatchUpdates(match.id);
  const { capacity, participantCount, firstParticipants } = match;
  const hiddenCount = participantCount - firstParticipants.length;

  return (
    <KickOffCard
      event={match}
      title={getMatchTitle(match)}
      onPress={() => router.push(`/matches/${match.id}`)}
    >
      <View className="flex-row items-center">
        {firstParticipants.map((participant) => (
          <View key={participant.id} className="-mr-1">
            <Avatar user={participant} size={32} ringColor="pitch-end" />
          </View>
        ))}
        <Text variant="meta" weight="semibold" color="on-dark" className="ml-3">
          {hiddenCount > 0 && `+${hiddenCount}`}
        </Text>
        <Text variant="compact" weight="semibold" color="on-dark" className="flex-1 text-right">
          {match.status === 'full'
            ? t('errors.MATCH_FULL')
            : t('matches.spotsLeft', { count: capacity - participantCount })}
        </Text>
      </View>
      {/* The text above already gives the count. */}
      <View aria-hidden>
        <ProgressSegments
          isOnPitch
          filledCount={participantCount}
          totalCount={capacity}
          label={t('matches.players')}
        />
      </View>
    </KickOffCard>
  );
}

function NextFixtureCard({ fixture }: { fixture: TimedFixture }): ReactNode {
  return (
    <KickOffCard
      event={fixture}
      title={fixture.tournamentName}
      onPress={() => openFixture(fixture.id, fixture.tournamentId)}
    >
      <View className="flex-row items-center gap-3 border-t border-on-dark/10 pt-3">
        <Icon name="trophy" size={24} color="gold" />
        <View className="flex-1">
          <Text weight="semibold" color="on-dark">
            {getUpcomingPairingName(fixture)}
          </Text>
          <Text variant="meta" color="pitch-text">
            {joinFacts(getRoundName(fixture), getPitchName(fixture))}
          </Text>
        </View>
      </View>
    </KickOffCard>
  );
}

interface KickOffCardProps {
  event: Pick<MatchSummary, 'sport' | 'startsAt' | 'venue'>;
  title: string;
  onPress: () => void;
  children: ReactNode;
}

function KickOffCard({ event, title, onPress, children }: KickOffCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { startsAt, venue } = event;

  return (
    <Touchable onPress={onPress}>
      <PitchCard className="gap-2.5 p-4">
        <CourtBackdrop sport={event.sport} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="pitch-text">
            {t('home.nextMatch')}
          </Text>
          <Badge tone="onDark" label={formatCountdown(event, now)} />
        </View>
        <View>
          <Text variant="title" color="on-dark">
            {formatDateTime(startsAt, venue.timeZone, now)}
          </Text>
          <Text variant="compact" color="pitch-text">
            {joinFacts(formatTimeZoneNote(startsAt, venue), title, venue.name)}
          </Text>
        </View>
        {children}
      </PitchCard>
    </Touchable>
  );
}

/** Stands in for the next match when nothing is planned. */
export function NoMatchCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <PitchCard className="items-start gap-3 p-4">
      <CourtBackdrop sport={DEFAULT_SPORT} />
      <Text variant="label" color="pitch-text">
        {t('home.nextMatch')}
      </Text>
      <Text variant="title" color="on-dark">
        {t('home.nothingPlanned')}
      </Text>
      <Button
        isCompact
        icon="add"
        label={t('home.createMatch')}
        onPress={() => router.push('/matches/new')}
      />
    </PitchCard>
  );
}
