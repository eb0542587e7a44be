import { findUserParticipant, isRatingOpen } from '@cinque/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLoadingInvitations, useOwnInvitation } from '../../hooks/invitations/useInvitations';
import { useShareInvite } from '../../hooks/invites/useInvites';
import { useJoinMatch, useJoinWaitlist, useLeaveMatch } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useSession } from '../../hooks/session/useSession';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { formatInviteSummary } from '../../utils/matchTexts';
import { AnswerFooter } from '../invitations/AnswerFooter';
import { ScoreSheet } from '../matchForm/ScoreSheet';
import { RatingFooter } from '../ratings/RatingFooter';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MatchConfirmation } from './MatchConfirmation';
import type { MatchProps } from './matchProps';

/** The user's next step, by their role and the phase of the match. */
export function MatchFooter({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { phase, isActive, isHost } = useMatchViewer(match);
  // A route param, so that the prompt on Home opens the sheet directly.
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const isScoreDue = isHost && (phase === 'live' || phase === 'ended');
  const RoleFooter = isActive ? ActiveMatchFooter : PastMatchFooter;

  return (
    <>
      {isScoreDue ? (
        <Footer>
          <Button
            icon="flag-outline"
            label={t('matchScore.enter')}
            onPress={() => router.setParams({ sheet: 'score' })}
          />
        </Footer>
      ) : (
        <RoleFooter match={match} />
      )}
      <ScoreSheet
        match={match}
        isOpen={isHost && sheet === 'score'}
        onClose={() => router.setParams({ sheet: undefined })}
      />
    </>
  );
}

function ActiveMatchFooter({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { phase, isMember, isPlaying, waitlistPosition } = useMatchViewer(match);
  const shareInvite = useShareInvite();
  const invitation = useOwnInvitation(match);
  const isLoadingInvitations = useIsLoadingInvitations(match);

  if (waitlistPosition !== null) {
    const position = t('matchWaitlist.position', { count: waitlistPosition, ordinal: true });
    return (
      <Footer note={t('matchWaitlist.note', { position })}>
        <LeaveButton match={match} />
      </Footer>
    );
  }
  // An invitation replaces the Join button with Out and In, so no button is pressable until it is known.
  if (!isMember && isLoadingInvitations) {
    return (
      <Footer>
        <SkeletonBlock className="h-12" />
      </Footer>
    );
  }
  if (!isMember && invitation && !invitation.isDeclined) {
    return <AnswerFooter match={match} inviter={invitation.inviter} />;
  }
  if (!isMember) {
    return (
      <Footer>
        {match.status === 'full' && (
          <Text weight="semibold" color="warning-text" className="text-center">
            {t('errors.MATCH_FULL')}
          </Text>
        )}
        <JoinButton match={match} />
      </Footer>
    );
  }
  return (
    <Footer note={phase === 'live' ? t('matches.leaveLocked') : undefined}>
      <View className="flex-row gap-3">
        {isPlaying ? <LeaveButton match={match} /> : <JoinButton match={match} isSecondary />}
        <Button
          icon="share-outline"
          label={t('invites.share')}
          className="flex-1"
          onPress={() => shareInvite(match.invite, formatInviteSummary(match))}
        />
      </View>
    </Footer>
  );
}

function PastMatchFooter({ match }: MatchProps): ReactNode {
  const { userId } = useSession();
  const { now, phase, isMember, waitlistPosition } = useMatchViewer(match);
  const { finishedAt } = match;
  const hasPlayed = findUserParticipant(match, userId)?.isNoShow === false;
  const invitation = useOwnInvitation(match);
  const isInSeries = isMember || waitlistPosition !== null || invitation !== undefined;
  const canOpenNextMatch = match.nextMatchId !== null && (isInSeries || match.visibility === 'public');

  if (hasPlayed && finishedAt !== null && isRatingOpen(finishedAt, now)) {
    return (
      <RatingFooter matchId={match.id} finishedAt={finishedAt}>
        <NextMatchButton match={match} variant="secondary" />
      </RatingFooter>
    );
  }
  if (!canOpenNextMatch && (!isMember || phase === 'ended')) {
    return null;
  }
  return (
    <Footer>
      <NextMatchButton match={match} variant="primary" />
    </Footer>
  );
}

/** Opens the next match of a weekly series, or else starts a new match from this one. */
function NextMatchButton({ match, variant }: MatchProps & { variant: 'primary' | 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const { nextMatchId } = match;

  if (nextMatchId !== null) {
    return (
      <Button
        icon="repeat"
        variant={variant}
        label={t('matchSeries.openNext')}
        className="grow"
        onPress={() => router.push(`/matches/${nextMatchId}`)}
      />
    );
  }
  return (
    <Button
      icon="refresh"
      variant={variant}
      label={match.status === 'finished' ? t('matches.playAgain') : t('matches.pickNewDate')}
      className="grow"
      onPress={() => router.push(`/matches/new?previousMatchId=${match.id}`)}
    />
  );
}

function JoinButton({ match, isSecondary }: MatchProps & { isSecondary?: boolean }): ReactNode {
  const { t } = useTranslation();
  const joinMatch = useJoinMatch(match.id);
  const joinWaitlist = useJoinWaitlist(match.id);
  const isFull = match.status === 'full';
  const fullLabel = isFull ? t('matchWaitlist.join') : t('matches.join');

  return (
    <Button
      variant={isSecondary ? 'secondary' : 'primary'}
      label={isSecondary ? t('matches.joinShort') : fullLabel}
      accessibilityLabel={fullLabel}
      isLoading={joinMatch.isPending || joinWaitlist.isPending}
      onPress={() => (isFull ? joinWaitlist.mutate() : joinMatch.mutate({}))}
    />
  );
}

function LeaveButton({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { phase, isHost, isPlaying } = useMatchViewer(match);
  const leaveMatch = useLeaveMatch(match.id);
  const dialog = useDisclosure();
  const spotAction = isHost ? 'stepOut' : 'leave';
  const action = isPlaying ? spotAction : 'leaveWaitlist';

  return (
    <>
      <Button
        variant="secondary"
        label={t(`matchConfirmations.${action}.confirm`)}
        isDisabled={isPlaying && phase === 'live'}
        onPress={dialog.open}
      />
      <MatchConfirmation {...dialog.props} name={action} mutation={leaveMatch} />
    </>
  );
}
