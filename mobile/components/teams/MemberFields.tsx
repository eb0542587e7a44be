import {
  listFreeShirtNumbers,
  type MemberSettings,
  type memberSettingsSchema,
  type Sport,
  SPORT_DEFINITIONS,
  type TeamMember,
} from '@cinque/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';

import { Chip, ChipGroup } from '../ui/Chip';
import { type ControlProps, FormField } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { type Kit, Shirt } from './Shirt';

const SUGGESTED_NUMBER_COUNT = 8;

interface MemberFieldsProps {
  control: Control<z.input<typeof memberSettingsSchema>, unknown, MemberSettings>;
  team: Kit & { sport: Sport };
  /** Their shirt numbers are not suggested. */
  members: TeamMember[];
  roleLabel: string;
}

export function MemberFields({ control, team, members, roleLabel }: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const freeNumbers = listFreeShirtNumbers(members).slice(0, SUGGESTED_NUMBER_COUNT);
  const hint = members.length > 0 ? t('teams.freeNumbers', { numbers: freeNumbers.join(', ') }) : undefined;

  return (
    <>
      <FormField control={control} name="role" label={roleLabel}>
        {({ value, onChange, label }) => (
          <ChipGroup role="radiogroup" label={label}>
            {SPORT_DEFINITIONS[team.sport].roles.map((role) => (
              <Chip
                key={role}
                role="radio"
                label={t(`teamRoles.${role}`)}
                isSelected={role === value}
                onPress={() => onChange(role)}
              />
            ))}
          </ChipGroup>
        )}
      </FormField>
      <FormField control={control} name="shirtNumber" label={t('teams.shirtNumber')} hint={hint}>
        {(field) => <ShirtNumberInput {...field} value={field.value ?? null} kit={team} />}
      </FormField>
    </>
  );
}

function ShirtNumberInput({
  value,
  onChange,
  kit,
  ...field
}: ControlProps<number | null> & { kit: Kit }): ReactNode {
  const { t } = useTranslation();

  // A third digit is kept, so that 100 gets the range error instead of becoming 10.
  function changeText(text: string): void {
    const digits = /\d{1,3}/.exec(text)?.[0];
    onChange(digits === undefined ? null : Number(digits));
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <TextField
          {...field}
          value={value?.toString() ?? ''}
          placeholder={t('teams.shirtNumberPlaceholder')}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          onChange={changeText}
        />
      </View>
      <Shirt kit={kit} shirtNumber={value} size={52} />
    </View>
  );
}
