import type { MatchOutcome } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';

const FORM_LENGTH = 5;
const OUTCOMES = ['won', 'drawn', 'lost'] as const;
const OUTCOME_TONES = { won: TONES.success, drawn: TONES.neutral, lost: TONES.danger };

/** The totals of all tournaments, and the latest results from left to right. `outcomes` starts with the latest. */
export function TeamRecordCard({ outcomes }: { outcomes: MatchOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const recentOutcomes = outcomes.slice(0, FORM_LENGTH).reverse();

  return (
    <Card className="gap-3">
      <View className="flex-row">
        <Total label={t('teamRecord.played')} count={outcomes.length} />
        {OUTCOMES.map((outcome) => (
          <Total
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
        {recentOutcomes.map((outcome, index) => (
          <View
            key={index}
            accessible
            aria-label={t(`teamRecord.${outcome}`)}
            className={clsx(
              'size-7 items-center justify-center rounded-full',
              OUTCOME_TONES[outcome].className,
            )}
          >
            <Text variant="caption" weight="bold" color={OUTCOME_TONES[outcome].color}>
              {t(`teamRecord.letters.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Total({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="title" isTabular>
        {count}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
