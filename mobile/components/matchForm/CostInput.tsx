import { costTextSchema, getCostShare } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEuros } from '../../utils/matchTexts';
import type { ControlProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** Takes the total price of the pitch, and shows the share of each of `payerCount` players beside it. */
export function CostInput({
  payerCount,
  ...field
}: ControlProps<string> & { payerCount: number }): ReactNode {
  const { t } = useTranslation();
  const costCents = costTextSchema.safeParse(field.value).data;

  return (
    <TextField
      {...field}
      icon="logo-euro"
      placeholder={t('matchCost.placeholder')}
      keyboardType="decimal-pad"
      returnKeyType="done"
      trailing={
        costCents ? (
          <Text variant="meta">
            {t('matchCost.each', { amount: formatEuros(getCostShare(costCents, payerCount, 0)) })}
          </Text>
        ) : null
      }
    />
  );
}
