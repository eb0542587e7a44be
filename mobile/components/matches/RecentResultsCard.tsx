import { DEFAULT_SPORT, type MatchSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getOwnOutcome } from '../../utils/ownEvents';
import { FormGuide } from '../standings/FormGuide';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

const RECENT_MATCH_COUNT = 10;
const FORM_LENGTH = 5;
const OUTCOMES = ['won', 'drawn', 'lost'] as const;

/** How the user's side did lately. `matches` starts with the latest. */
export function RecentResultsCard({ matches }: { matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const outcomes = matches.flatMap((match) => getOwnOutcome(match) ?? []).slice(0, RECENT_MATCH_COUNT);
  if (outcomes.length === 0) {
    return null;
  }

  return (
    <PitchCard>
      <CourtBackdrop sport={DEFAULT_SPORT} />
      <Text role="heading" variant="label" color="pitch-text" className="px-4 pt-4">
        {t('matchList.recentResults')}
      </Text>
      <View className="flex-row px-4 py-5">
        {OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            isOnPitch
            label={t(`teamRecord.${outcome}`)}
            count={outcomes.filter((other) => other === outcome).length}
          />
        ))}
      </View>
      <View className="flex-row items-center justify-between bg-surface px-4 py-3.5">
        <Text variant="label">{t('teamRecord.form')}</Text>
        <FormGuide form={outcomes.slice(0, FORM_LENGTH).reverse()} />
      </View>
    </PitchCard>
  );
}
