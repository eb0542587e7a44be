import { tournamentSettingsSchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useFormatPlan } from '../../hooks/tournaments/useFormatPlan';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { buildPreviewPlan, findBracketFillingCount, type TournamentForm } from '../../utils/tournamentForm';
import { FormField } from '../ui/Field';
import { MoreOptions } from '../ui/MoreOptions';
import { Notice } from '../ui/Notice';
import { OptionTiles } from '../ui/OptionTiles';
import { PitchCard } from '../ui/PitchCard';
import { FormatPlanDiagram } from './FormatPlanDiagram';
import { FormatSymbol } from './FormatSymbol';
import { CountField, FlagField } from './SettingFields';

/** The format and its sizes, around a diagram of the stages that they give. */
export function FormatFields({ form }: { form: TournamentForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [format, hasSeveralGroups] = useWatch({ control, name: ['format', 'hasSeveralGroups'] });
  const plan = useWatch({ control, compute: buildPreviewPlan });
  const isNarrow = useIsNarrow();
  const diagram = (
    <PitchCard className="p-3">
      <FormatPlanDiagram plan={plan} />
    </PitchCard>
  );

  return (
    <>
      <FormatField control={control} />
      {!isNarrow && diagram}
      <View className="flex-row gap-3">
        <CountField control={control} name="maxTeams" className="flex-1" />
        {(format === 'mixed' || (format === 'groups' && hasSeveralGroups)) && (
          <CountField control={control} name="groupSize" className="flex-1" />
        )}
      </View>
      {format === 'groups' && (
        <FlagField
          control={control}
          name="hasSeveralGroups"
          description={t('tournamentForm.hasSeveralGroupsHint')}
        />
      )}
      {format === 'mixed' && <CountField control={control} name="advancePerGroup" />}
      <ByeNotice form={form} byeCount={plan.byeCount} />
      {isNarrow && diagram}
      <OptionalFormatFields control={control} />
    </>
  );
}

function FormatField({ control }: Pick<TournamentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const format = useWatch({ control, name: 'format' });
  const formatOptions = tournamentSettingsSchema.shape.format.options.map((value) => ({
    value,
    label: t(`tournamentFormats.${value}.label`),
  }));

  return (
    <FormField
      isLabelHidden
      control={control}
      name="format"
      label={t('tournamentForm.format')}
      hint={t(`tournamentFormats.${format}.description`)}
    >
      {(field) => (
        <OptionTiles
          {...field}
          options={formatOptions}
          renderSymbol={(value, color) => <FormatSymbol format={value} color={color} />}
        />
      )}
    </FormField>
  );
}

function ByeNotice({ form, byeCount }: { form: TournamentForm; byeCount: number }): ReactNode {
  const { t } = useTranslation();
  const fillingCount = useWatch({ control: form.control, compute: findBracketFillingCount });
  return (
    fillingCount !== null && (
      <Notice
        tone="accent"
        message={t('tournamentForm.byes', { count: byeCount })}
        action={{
          label: t('tournamentForm.fillBracket'),
          onPress: () => form.setValue('bestNextPlacedCount', fillingCount),
        }}
      />
    )
  );
}

function OptionalFormatFields({ control }: Pick<TournamentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const format = useWatch({ control, name: 'format' });
  const result = useFormatPlan(control);
  const hasError = !result.isValid && ['bestNextPlacedCount', 'hasThirdPlaceMatch'].includes(result.field);

  return (
    <MoreOptions hasError={hasError}>
      {format === 'mixed' && (
        <CountField
          control={control}
          name="bestNextPlacedCount"
          hint={t('tournamentForm.bestNextPlacedHint')}
        />
      )}
      {format !== 'knockout' && (
        <FlagField control={control} name="hasReturnLeg" description={t('tournamentForm.hasReturnLegHint')} />
      )}
      {format !== 'groups' && <FlagField control={control} name="hasThirdPlaceMatch" />}
    </MoreOptions>
  );
}
