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
import { ScrollView } from 'react-native';
import type * as z from 'zod';

import { useTranslation } from '../../hooks/useTranslation';
import { Chip, ChipGroup } from '../ui/Chip';
import { type ControlProps, FormField } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { type Kit, Shirt } from './Shirt';

const SUGGESTED_NUMBER_COUNT = 11;

interface MemberFieldsProps {
  control: Control<z.input<typeof memberSettingsSchema>, unknown, MemberSettings>;
  team: Kit & { sport: Sport };
  /** Their shirt numbers are not suggested. */
  teammates: TeamMember[];
  roleLabel: string;
}

export function MemberFields({ control, team, teammates, roleLabel }: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const freeNumbers = listFreeShirtNumbers(teammates).slice(0, SUGGESTED_NUMBER_COUNT);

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
      <FormField control={control} name="shirtNumber" label={t('teams.shirtNumber')}>
        {({ value = null, ...field }) => (
          <>
            <FreeShirts {...field} value={value} kit={team} shirtNumbers={freeNumbers} />
            <ShirtNumberInput {...field} value={value} kit={team} />
          </>
        )}
      </FormField>
    </>
  );
}

interface ShirtNumberProps extends ControlProps<number | null> {
  kit: Kit;
}

/** Numbers that nobody wears, each chosen with one tap. */
function FreeShirts({
  value,
  onChange,
  kit,
  shirtNumbers,
}: ShirtNumberProps & { shirtNumbers: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('teams.freeNumbers')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1 px-4"
    >
      {shirtNumbers.map((shirtNumber) => (
        <Touchable
          key={shirtNumber}
          role="radio"
          aria-checked={shirtNumber === value}
          onPress={() => onChange(shirtNumber)}
        >
          <Shirt kit={shirtNumber === value ? kit : null} shirtNumber={shirtNumber} size={46} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

function ShirtNumberInput({ value, onChange, kit, ...field }: ShirtNumberProps): ReactNode {
  const { t } = useTranslation();

  // A third digit is kept, so that 100 gets the range error instead of becoming 10.
  function changeText(text: string): void {
    const digits = /\d{1,3}/.exec(text)?.[0];
    onChange(digits === undefined ? null : Number(digits));
  }

  return (
    <TextField
      {...field}
      value={value?.toString() ?? ''}
      placeholder={t('teams.shirtNumberPlaceholder')}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={value !== null && <Shirt kit={kit} shirtNumber={value} size={38} />}
      onChange={changeText}
    />
  );
}
