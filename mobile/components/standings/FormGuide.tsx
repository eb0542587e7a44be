import type { MatchOutcome } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';

const OUTCOME_TONES = { won: TONES.success, drawn: TONES.neutral, lost: TONES.danger };

/** A team's latest outcomes, oldest first. */
export function FormGuide({ form }: { form: MatchOutcome[] }): ReactNode {
  const { t } = useTranslation();
  const label = form.map((outcome) => t(`standings.outcomes.${outcome}`)).join(', ');
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-[3px]">
      {form.map((outcome, index) => (
        <View
          key={index}
          className={clsx(
            'min-h-5 min-w-5 items-center justify-center rounded-md',
            OUTCOME_TONES[outcome].className,
          )}
        >
          <Text variant="caption" weight="bold" color={OUTCOME_TONES[outcome].color}>
            {t(`standings.shortColumns.${outcome}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
