import { costTextSchema, getPayerCount } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useSetMatchCost } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCostInput, matchFormSchema } from '../../utils/matchForm';
import { formatCostShare, formatCostSplit } from '../../utils/matchTexts';
import type { MatchSheetProps } from '../matches/matchProps';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { FormField } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { CostInput } from './CostInput';
import { PreviewCard } from './PreviewCard';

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
  const costCents = costTextSchema.safeParse(useWatch({ control: form.control, name: 'cost' })).data;

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <PreviewCard
          sport={match.sport}
          leading={<IconTile icon="wallet" tone="onDark" />}
          title={costCents ? formatCostShare(costCents, payerCount) : t('matchCost.none')}
          subtitle={costCents ? formatCostSplit(costCents, payerCount) : t('matchCost.noneHint')}
        />
        <FormField control={form.control} name="cost" label={t('matchCost.total')} hint={t('matchCost.hint')}>
          {(field) => <CostInput {...field} />}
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
