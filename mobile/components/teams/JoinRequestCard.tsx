import { getDefaultRole, type JoinRequest, type TeamDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAcceptJoinRequest, useRefuseJoinRequest } from '../../hooks/teams/useTeamMutations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { formatReputation, getDisplayName, joinFacts } from '../../utils/text';
import { PromptCard } from '../home/PromptCard';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Sheet } from '../ui/Sheet';
import { MemberForm } from './MemberForm';

export function JoinRequestCard({
  team,
  request: { user, requestedAt },
}: {
  team: TeamDetail;
  request: JoinRequest;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const acceptSheet = useFormSheet(`accept-request:${team.id}:${user.id}`);
  const refuseDialog = useDisclosure();
  const acceptRequest = useAcceptJoinRequest(team.id, user.id);
  const refuseRequest = useRefuseJoinRequest(team.id, user.id);
  const name = getDisplayName(user);

  return (
    <>
      <PromptCard
        title={name}
        subtitle={joinFacts(
          t('levels.number', { level: user.level }),
          user.ratingCount > 0 && formatReputation(user.reputation),
          formatRelativeTime(requestedAt, now),
        )}
        leading={<Avatar user={user} />}
        onPress={() => router.push(`/players/${user.id}`)}
      >
        <Button
          variant="secondary"
          label={t('teams.refuse')}
          className="flex-1"
          onPress={refuseDialog.open}
        />
        <Button label={t('teams.accept')} className="flex-1" onPress={acceptSheet.open} />
      </PromptCard>

      <Sheet {...acceptSheet.props} title={t('teams.acceptTitle', { name })} subtitle={team.name}>
        <MemberForm
          team={team}
          userId={user.id}
          defaultValues={{ role: getDefaultRole(team.sport), shirtNumber: null }}
          submitLabel={t('teams.addToRoster')}
          mutation={acceptRequest}
          onSaved={acceptSheet.close}
        />
      </Sheet>
      <ConfirmDialog
        {...refuseDialog.props}
        isDestructive
        title={t('teams.refuseTitle', { name })}
        message={t('teams.refuseMessage')}
        confirmLabel={t('teams.refuse')}
        isLoading={refuseRequest.isPending}
        onConfirm={() => refuseRequest.mutate(undefined, { onSuccess: refuseDialog.close })}
      />
    </>
  );
}
