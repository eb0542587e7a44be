import type { ReactNode } from 'react';

import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useSession } from '../../hooks/session/useSession';
import { getRecordQueryKey } from '../../services/recordCache';
import { formatInviteSummary } from '../../utils/matchTexts';
import { DeclinedNotice } from '../invitations/DeclinedNotice';
import { InviteeSections } from '../invitations/InviteeSections';
import { InvitePlayersCard } from '../invitations/InvitePlayersCard';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { PushOffer } from '../notifications/PushOffer';
import { VenueCard } from '../places/VenueCard';
import { Deferred } from '../ui/Deferred';
import { ScrollBody } from '../ui/ScrollBody';
import { LineUp } from './LineUp';
import { MatchDetailsCard } from './MatchDetailsCard';
import { MatchFooter } from './MatchFooter';
import { MatchHeading } from './MatchHeading';
import type { MatchProps } from './matchProps';
import { MatchScoreCard } from './MatchScoreCard';
import { PlayersSection } from './PlayersSection';
import { WaitlistSection } from './WaitlistSection';

export function MatchOverview({ match }: MatchProps): ReactNode {
  const { queryClient } = useSession();
  const { isActive, isMember, waitlistPosition } = useMatchViewer(match);
  const inviteProps = { invite: match.invite, summary: formatInviteSummary(match) };
  const queryKey = getRecordQueryKey({ topic: 'match', id: match.id });

  return (
    <>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ queryKey })}>
        <MatchHeading match={match} />
        {isActive && <DeclinedNotice match={match} />}
        {match.status === 'finished' && <MatchScoreCard match={match} />}
        {match.status !== 'cancelled' && <LineUp match={match} />}
        {isActive && isMember && <InviteCodeCard {...inviteProps} />}
        {isActive && (isMember || waitlistPosition !== null) && <PushOffer />}
        <VenueCard venue={match.venue} />
        <Deferred>
          <MatchDetailsCard match={match} />
          <PlayersSection match={match} />
          {isActive && isMember && (
            <InvitePlayersCard targetType="match" targetId={match.id} {...inviteProps} />
          )}
          {isActive && match.waitlist.length > 0 && <WaitlistSection match={match} />}
          {isActive && isMember && <InviteeSections match={match} />}
          {isActive && !isMember && <InviteCodeCard {...inviteProps} />}
        </Deferred>
      </ScrollBody>
      <MatchFooter match={match} />
    </>
  );
}
