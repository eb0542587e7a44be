import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { ControlProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** Takes the total price of the pitch, and shows `shareText` beside it. */
export function CostInput({ shareText, ...field }: ControlProps<string> & { shareText?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      icon="logo-euro"
      placeholder={t('matchCost.placeholder')}
      keyboardType="decimal-pad"
      returnKeyType="done"
      trailing={shareText ? <Text variant="meta">{shareText}</Text> : null}
    />
  );
}
