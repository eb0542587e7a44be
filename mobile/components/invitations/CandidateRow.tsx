import type { InvitationCandidate } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CheckRow } from '../ui/CheckRow';
import { ListRow } from '../ui/ListRow';

interface CandidateRowProps {
  candidate: InvitationCandidate;
  isSelected: boolean;
  onPress: () => void;
}

export function CandidateRow({ candidate, isSelected, onPress }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { user, sharedTeams, sharedMatchCount: count, status } = candidate;
  const rowProps = {
    title: getDisplayName(user),
    subtitle: joinFacts(sharedTeams[0]?.name, count > 0 && t('invitations.sharedMatches', { count })),
    leading: <Avatar user={user} />,
  };

  if (status !== 'available') {
    const tone = status === 'member' ? 'success' : 'neutral';
    return (
      <ListRow {...rowProps} trailing={<Badge tone={tone} label={t(`invitations.statuses.${status}`)} />} />
    );
  }
  return <CheckRow {...rowProps} isChecked={isSelected} onPress={onPress} />;
}
