import type { TournamentTeam, UserSummary } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface CandidateRowProps {
  user: UserSummary;
  team: TournamentTeam;
  isSelected: boolean;
  isOwnVote: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function CandidateRow({
  user,
  team,
  isSelected,
  isOwnVote,
  isDisabled,
  onSelect,
}: CandidateRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      className={clsx(isSelected && 'bg-accent/10')}
      onPress={onSelect}
    >
      <ListRow
        title={getDisplayName(user)}
        subtitle={team.name}
        leading={<Avatar user={user} ringColor={isOwnVote ? 'gold' : undefined} />}
        trailing={
          <View className="flex-row items-center gap-2">
            {isOwnVote && <Badge tone="success" label={t('mvp.yourVote')} />}
            {!isDisabled && (
              <Icon
                name={isSelected ? 'star' : 'star-outline'}
                size={24}
                color={isSelected ? 'warning' : 'foreground-muted'}
              />
            )}
          </View>
        }
      />
    </Touchable>
  );
}
