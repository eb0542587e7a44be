import { isTeamMember, type JoinRequest, type TeamDetail } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/session/useSession';
import { useRequestToJoin, useWithdrawJoinRequest } from '../../hooks/teams/useTeamMutations';
import { useJoinRequests, useTeamInvite } from '../../hooks/teams/useTeams';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useTranslation } from '../../hooks/useTranslation';
import { playSuccessHaptic } from '../../utils/haptics';
import { joinFacts } from '../../utils/text';
import { InviteSheet } from '../invitations/InviteSheet';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { RetryNotice } from '../ui/RetryNotice';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import type { TextButtonProps } from '../ui/TextButton';
import { JoinRequestCard } from './JoinRequestCard';
import { MemberList } from './MemberList';
import { countOpenSpots, OpenSpotsCard } from './OpenSpotsCard';

export function RosterPage({ team }: { team: TeamDetail }): ReactNode {
  const { userId } = useSession();
  return isTeamMember(team, userId) ? <MemberRoster team={team} /> : <VisitorRoster team={team} />;
}

function MemberRoster({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const refetchActiveQueries = useRefetchActiveQueries();
  const shareInvite = useShareInvite();
  const inviteSheet = useDisclosure();
  const inviteQuery = useTeamInvite(team.id);
  const invite = inviteQuery.data;
  const requestsQuery = useJoinRequests(team.id);
  const needsPlayers = countOpenSpots(team) > 0;
  const isCaptain = userId === team.captainId;
  const summary = joinFacts(team.name, t(`sports.${team.sport}`));

  return (
    <>
      <ScrollBody onRefresh={refetchActiveQueries}>
        {isCaptain && <JoinRequestsSection team={team} query={requestsQuery} />}
        <RosterSection
          team={team}
          action={invite && { label: t('teams.invite'), onPress: inviteSheet.open }}
        />
        {needsPlayers && <OpenSpotsCard team={team} />}
        {invite && <InviteCodeCard invite={invite} summary={summary} />}
        {inviteQuery.isLoadingError && (
          <RetryNotice message={t('teams.inviteUnavailable')} query={inviteQuery} />
        )}
      </ScrollBody>
      {invite && (
        <InviteSheet
          {...inviteSheet.props}
          targetType="team"
          targetId={team.id}
          invite={invite}
          summary={summary}
        />
      )}
      {invite && isCaptain && needsPlayers && !requestsQuery.data?.length && (
        <Footer note={t('teams.inviteHint')}>
          <Button
            icon="share-outline"
            label={t('invites.share')}
            onPress={() => shareInvite(invite, summary)}
          />
        </Footer>
      )}
    </>
  );
}

function VisitorRoster({ team }: { team: TeamDetail }): ReactNode {
  const refetchActiveQueries = useRefetchActiveQueries();
  const { data: requests = [], isPending } = useJoinRequests(team.id);

  return (
    <>
      <ScrollBody onRefresh={refetchActiveQueries}>
        <RosterSection team={team} />
      </ScrollBody>
      {!isPending && <JoinFooter teamId={team.id} hasRequested={requests.length > 0} />}
    </>
  );
}

function JoinRequestsSection({
  team,
  query,
}: {
  team: TeamDetail;
  query: UseQueryResult<JoinRequest[]>;
}): ReactNode {
  const { t } = useTranslation();
  const requests = query.data ?? [];
  if (query.isLoadingError) {
    return <RetryNotice message={t('teams.requestsUnavailable')} query={query} />;
  }
  return (
    requests.length > 0 && (
      <Section title={t('teams.joinRequests')} detail={requests.length}>
        {requests.map((request) => (
          <JoinRequestCard key={request.user.id} team={team} request={request} />
        ))}
      </Section>
    )
  );
}

function RosterSection({ team, action }: { team: TeamDetail; action?: TextButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('teams.roster')} detail={team.members.length} action={action}>
      <MemberList team={team} />
    </Section>
  );
}

function JoinFooter({ teamId, hasRequested }: { teamId: string; hasRequested: boolean }): ReactNode {
  const { t } = useTranslation();
  const requestToJoin = useRequestToJoin(teamId);
  const withdrawRequest = useWithdrawJoinRequest(teamId);

  return hasRequested ? (
    <Footer note={t('teams.requestSent')}>
      <Button
        variant="secondary"
        label={t('teams.withdrawRequest')}
        isLoading={withdrawRequest.isPending}
        onPress={() => withdrawRequest.mutate()}
      />
    </Footer>
  ) : (
    <Footer>
      <Button
        icon="person-add-outline"
        label={t('teams.requestToJoin')}
        isLoading={requestToJoin.isPending}
        onPress={() => requestToJoin.mutate(undefined, { onSuccess: playSuccessHaptic })}
      />
    </Footer>
  );
}
