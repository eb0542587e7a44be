import { isOrganizer, type SquadMember } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName, joinFacts } from '../../utils/text';
import { DocumentStatusBadge } from '../documents/DocumentStatusBadge';
import { Shirt } from '../teams/Shirt';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';
import { useRemindAction } from './useRemindAction';

/** The players. The server sends document statuses to the organizers and the captain only. */
export function SquadSection({ tournament, registration }: RegistrationProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const remindAction = useRemindAction(getRegistrationKey({ tournament, registration }));
  const { squad, captainId } = registration;
  const canRemind = squad.some(
    ({ user, documentStatus }) => user.id !== userId && documentStatus && documentStatus !== 'shared',
  );

  function canReadDocuments(member: SquadMember): boolean {
    return member.documentStatus === 'shared' && isOrganizer(tournament, userId);
  }

  function openPlayer(member: SquadMember): void {
    const playerId = member.user.id;
    router.push(
      canReadDocuments(member)
        ? `/tournaments/${tournament.id}/documents/${playerId}`
        : `/players/${playerId}`,
    );
  }

  return (
    <Section
      title={t('registrations.players')}
      detail={squad.length}
      action={canRemind ? remindAction : undefined}
    >
      <ListCard>
        {squad.map((member) => (
          <ListRow
            key={member.user.id}
            title={getDisplayName(member.user)}
            subtitle={joinFacts(
              member.user.id === captainId && t('teams.captain'),
              member.role && t(`teamRoles.${member.role}`),
            )}
            leading={<Avatar user={member.user} />}
            trailing={
              member.documentStatus ? (
                <DocumentStatusBadge status={member.documentStatus} />
              ) : (
                <Shirt kit={registration} shirtNumber={member.shirtNumber} />
              )
            }
            onPress={() => openPlayer(member)}
          />
        ))}
      </ListCard>
      {squad.some(canReadDocuments) && (
        <Text variant="meta" className="text-center">
          {t('documents.openHint')}
        </Text>
      )}
    </Section>
  );
}
