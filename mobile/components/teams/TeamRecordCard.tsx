import type { MatchOutcome } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { FormGuide } from '../standings/FormGuide';
import { Card } from '../ui/Card';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

const FORM_LENGTH = 5;
const OUTCOMES = ['won', 'drawn', 'lost'] as const;

/** The totals of all tournaments, and the latest results from left to right. `outcomes` starts with the latest. */
export function TeamRecordCard({ outcomes }: { outcomes: MatchOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const recentOutcomes = outcomes.slice(0, FORM_LENGTH).reverse();

  return (
    <Card className="gap-3">
      <View className="flex-row">
        <StatTile label={t('teamRecord.played')} count={outcomes.length} />
        {OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={t(`teamRecord.${outcome}`)}
            count={outcomes.filter((other) => other === outcome).length}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-1.5 border-t border-border pt-3">
        <Text variant="label" className="flex-1">
          {t('teamRecord.form')}
        </Text>
        <FormGuide form={recentOutcomes} />
      </View>
    </Card>
  );
}
