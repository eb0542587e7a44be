import { getPayerCount } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetMatchCost } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNow } from '../../hooks/useNow';
import { formatCostInput, matchFormSchema } from '../../utils/matchForm';
import type { MatchSheetProps } from '../matches/matchProps';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { FormField } from '../ui/Field';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { CostInput } from './CostInput';

const costFormSchema = matchFormSchema.pick({ cost: true });

export function CostSheet(props: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('matchCost.title')}>
      <CostForm {...props} />
    </Sheet>
  );
}

function CostForm({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const payerCount = getPayerCount(match, useNow());
  const setCost = useSetMatchCost(match.id);
  const form = useDraftForm({
    draftKey: `match-cost:${match.id}`,
    schema: costFormSchema,
    defaultValues: { cost: formatCostInput(match.costCents) },
  });

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <FormField control={form.control} name="cost" label={t('matchCost.total')} hint={t('matchCost.hint')}>
          {(field) => <CostInput {...field} payerCount={payerCount} />}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('common.save')}
          isLoading={setCost.isPending}
          onPress={() => form.submitForm(({ cost }) => setCost.mutate(cost, { form, onSuccess: onClose }))}
        />
      </SheetFooter>
    </>
  );
}
