import { isTeamMember, type TeamDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/session/useSession';
import { useRequestToJoin, useWithdrawJoinRequest } from '../../hooks/teams/useTeamMutations';
import { useJoinRequests } from '../../hooks/teams/useTeams';
import { useDisclosure } from '../../hooks/useDisclosure';
import { playSuccessHaptic } from '../../utils/haptics';
import { joinFacts } from '../../utils/text';
import { InviteSheet } from '../invitations/InviteSheet';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { JoinRequestCard } from './JoinRequestCard';
import { MemberRow } from './MemberRow';

export function RosterPage({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId, queryClient } = useSession();
  const shareInvite = useShareInvite();
  const inviteSheet = useDisclosure();
  const requestsQuery = useJoinRequests(team.id);
  const requests = requestsQuery.data ?? [];
  const isCaptain = userId === team.captainId;
  const isMember = isTeamMember(team, userId);
  const inviteSummary = joinFacts(team.name, t(`sports.${team.sport}`));
  const inviteAction = { label: t('teams.invite'), onPress: inviteSheet.open };

  return (
    <>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        {isCaptain && requestsQuery.isLoadingError && (
          <Notice
            tone="warning"
            message={t('teams.requestsUnavailable')}
            action={{ label: t('common.retry'), onPress: () => void requestsQuery.refetch() }}
          />
        )}
        {isCaptain && requests.length > 0 && (
          <Section title={t('teams.joinRequests')} detail={requests.length}>
            {requests.map((request) => (
              <JoinRequestCard key={request.user.id} team={team} request={request} />
            ))}
          </Section>
        )}
        <Section
          title={t('teams.roster')}
          detail={team.members.length}
          action={isMember ? inviteAction : undefined}
        >
          <ListCard>
            {team.members.map((member) => (
              <MemberRow key={member.user.id} team={team} member={member} isEditable={isCaptain} />
            ))}
          </ListCard>
        </Section>
        {isMember && <InviteCodeCard invite={team.invite} summary={inviteSummary} />}
      </ScrollBody>
      <InviteSheet
        {...inviteSheet.props}
        targetType="team"
        targetId={team.id}
        invite={team.invite}
        summary={inviteSummary}
      />
      {!isMember && !requestsQuery.isPending && (
        <JoinFooter teamId={team.id} hasRequested={requests.length > 0} />
      )}
      {isCaptain && team.members.length === 1 && requests.length === 0 && (
        <Footer note={t('teams.inviteHint')}>
          <Button
            icon="share-outline"
            label={t('invites.share')}
            onPress={() => shareInvite(team.invite, inviteSummary)}
          />
        </Footer>
      )}
    </>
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
