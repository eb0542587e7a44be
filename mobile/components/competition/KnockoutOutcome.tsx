import { getWinnerId, isFinal } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { getKnockoutText, getTeamName } from '../../utils/fixtureTexts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { FixtureProps } from './FixtureTeams';

/** Says what saving the result will decide, or why it cannot be saved yet. */
export function KnockoutOutcome({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const winnerId = getWinnerId(fixture);
  const color = winnerId === null ? 'foreground-secondary' : 'success-text';

  function describeOutcome(): string {
    const team = getTeamName(view, winnerId);
    if (winnerId === null) {
      return t('errors.PENALTY_WINNER_REQUIRED');
    }
    if (fixture.stage === 'third_place' || isFinal(fixture)) {
      return t(isFinal(fixture) ? 'results.winsTournament' : 'results.winsThirdPlace', { team });
    }
    const round = getKnockoutText('destination', { roundTeamCount: (fixture.roundTeamCount ?? 0) / 2 });
    return t('results.goesThrough', { team, round });
  }

  const outcome = describeOutcome();
  useAnnouncement(outcome, { isSilentOnMount: true });

  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={winnerId === null ? 'information-circle-outline' : 'checkmark-circle'}
        size={18}
        color={color}
      />
      <Text variant="compact" color={color} className="flex-1">
        {outcome}
      </Text>
    </View>
  );
}
