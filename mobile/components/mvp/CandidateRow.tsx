import type { TournamentTeam, UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { CheckRow } from '../ui/CheckRow';
import { Crest } from '../ui/Crest';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export interface BallotItem {
  user: UserSummary;
  /** Set for the first candidate of each team. */
  headingTeam: TournamentTeam | null;
}

interface CandidateRowProps extends BallotItem {
  isSelected: boolean;
  isOwnVote: boolean;
  /** Undefined for a viewer who cannot vote. */
  onSelect: ((user: UserSummary) => void) | undefined;
}

export function CandidateRow({
  user,
  headingTeam,
  isSelected,
  isOwnVote,
  onSelect,
}: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = {
    title: getDisplayName(user),
    subtitle: isOwnVote ? t('mvp.yourVote') : undefined,
    leading: <Avatar user={user} size={32} ringColor={isOwnVote ? 'gold' : undefined} />,
  };

  return (
    <>
      {headingTeam && (
        <View className="flex-row items-center gap-4 bg-surface-inset py-1.5 pl-5 pr-4">
          <Crest team={headingTeam} size={24} />
          <Text role="heading" variant="meta" weight="bold" color="foreground-secondary" className="flex-1">
            {headingTeam.name}
          </Text>
        </View>
      )}
      {onSelect ? (
        <CheckRow {...rowProps} role="radio" isChecked={isSelected} onPress={() => onSelect(user)} />
      ) : (
        <ListRow {...rowProps} onPress={() => router.push(`/players/${user.id}`)} />
      )}
    </>
  );
}
