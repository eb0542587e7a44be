import { TEAM_ROLES, type TeamDetail, type TeamMember } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { toggleItem } from '../../utils/selection';
import { getDisplayName, joinFacts } from '../../utils/text';
import { type Kit, Shirt } from '../teams/Shirt';
import { Crest } from '../ui/Crest';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHIRT_SIZE = 48;

interface SquadPickerProps {
  team: TeamDetail;
  /** The smallest squad that the tournament accepts. */
  teamSize: number;
  value: string[];
  /** The players who cannot be left out. */
  lockedIds: string[];
  onChange: (playerIds: string[]) => void;
}

/** The roster as shirts on a pitch, one line per role. */
export function SquadPicker({ team, teamSize, value, lockedIds, onChange }: SquadPickerProps): ReactNode {
  const { t } = useTranslation();
  const lines = TEAM_ROLES.map((role) => ({
    role,
    members: team.members.filter((member) => member.role === role),
  })).filter(({ members }) => members.length > 0);

  return (
    <PitchCard>
      <SquadSummary team={team} teamSize={teamSize} selectedCount={value.length} />
      {lines.map(({ role, members }, index) => (
        <View key={role} className={clsx('px-1 pb-1 pt-2.5', index % 2 === 0 && 'bg-overlay/20')}>
          <Text role="heading" variant="label" color="pitch-text" className="text-center">
            {t(`teams.roleGroups.${role}`)}
          </Text>
          <View className="flex-row flex-wrap justify-center">
            {members.map((member) => (
              <PlayerCheckbox
                key={member.user.id}
                kit={team}
                member={member}
                isChecked={value.includes(member.user.id)}
                isLocked={lockedIds.includes(member.user.id)}
                onPress={() => onChange(toggleItem(value, member.user.id))}
              />
            ))}
          </View>
        </View>
      ))}
    </PitchCard>
  );
}

function SquadSummary({
  team,
  teamSize,
  selectedCount,
}: Pick<SquadPickerProps, 'team' | 'teamSize'> & { selectedCount: number }): ReactNode {
  const { t } = useTranslation();
  const summary = joinFacts(
    t('teams.playerCount', { count: selectedCount }),
    t('registrations.minimumSize', { teamSize }),
  );

  return (
    <View className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-3">
        <Crest team={team} />
        <View className="flex-1">
          <Text variant="section" color="on-dark">
            {team.name}
          </Text>
          <Text variant="meta" color="pitch-text">
            {summary}
          </Text>
        </View>
      </View>
      <ProgressSegments
        isOnPitch
        label={t('registrations.squad')}
        filledCount={selectedCount}
        totalCount={Math.max(teamSize, team.members.length)}
      />
    </View>
  );
}

interface PlayerCheckboxProps {
  kit: Kit;
  member: TeamMember;
  isChecked: boolean;
  isLocked: boolean;
  onPress: () => void;
}

function PlayerCheckbox({ kit, member, isChecked, isLocked, onPress }: PlayerCheckboxProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isLocked}
      className={clsx('items-center gap-0.5 px-1 py-1.5', isNarrow ? 'w-1/2' : 'w-[33%]')}
      onPress={onPress}
    >
      <View>
        <Shirt isOnPitch kit={isChecked ? kit : null} shirtNumber={member.shirtNumber} size={SHIRT_SIZE} />
        {!isLocked && (
          <View
            className={clsx(
              'absolute -right-2 bottom-0 size-5 items-center justify-center rounded-full',
              isChecked ? 'bg-pitch-highlight' : 'bg-on-dark',
            )}
          >
            <Icon name={isChecked ? 'checkmark' : 'add'} size={14} color="on-bright" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isChecked ? 'semibold' : 'regular'}
        color={isChecked ? 'on-dark' : 'pitch-text'}
        className="self-stretch text-center"
      >
        {getDisplayName(member.user)}
      </Text>
    </Touchable>
  );
}
