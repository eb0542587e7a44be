import { type City, citySchema, typedVenueSchema, type Venue } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { SearchArea } from '../../hooks/places/useSearchArea';
import { useCreateVenue } from '../../hooks/places/useVenues';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { CityField } from './CityField';
import { PinField } from './PinField';

const formSchema = typedVenueSchema
  .omit({ cityId: true })
  .extend({ city: citySchema.nullable().pipe(citySchema) });

interface TypedVenueFormProps {
  initialName: string;
  area: SearchArea;
  onCreated: (venue: Venue) => void;
}

export function TypedVenueForm({ initialName, area, onCreated }: TypedVenueFormProps): ReactNode {
  const { t } = useTranslation();
  const createVenue = useCreateVenue();
  const form = useDraftForm({
    draftKey: 'typed-venue',
    schema: formSchema,
    defaultValues: { name: initialName, address: '', city: area.city, pin: null },
  });
  const selectedCity = useWatch({ control: form.control, name: 'city' });

  function changeCity(city: City | null): void {
    form.setValue('city', city, { shouldValidate: true });
    form.setValue('pin', null);
  }

  function submitVenue(): void {
    form.submitForm(({ city, ...values }) =>
      createVenue.mutate(
        { ...values, cityId: city.id, idempotencyKey: form.idempotencyKey },
        { form, onSuccess: onCreated },
      ),
    );
  }

  return (
    <>
      <SheetBody>
        <FormField control={form.control} name="name" label={t('venues.name')}>
          {(field) => (
            <TextField
              {...field}
              placeholder={t('venues.namePlaceholder')}
              autoCapitalize="words"
              returnKeyType="done"
            />
          )}
        </FormField>
        <FormField control={form.control} name="address" label={t('venues.address')}>
          {(field) => (
            <TextField
              {...field}
              placeholder={t('venues.addressPlaceholder')}
              autoCapitalize="words"
              autoComplete="street-address"
              returnKeyType="done"
            />
          )}
        </FormField>
        <FormField control={form.control} name="city" label={t('cities.city')}>
          {(field) => <CityField {...field} onChange={changeCity} />}
        </FormField>
        {selectedCity && (
          <FormField control={form.control} name="pin" label={t('venues.pin')} isLabelHidden>
            {(field) => <PinField {...field} city={selectedCity} userPosition={area.position} />}
          </FormField>
        )}
      </SheetBody>
      <SheetFooter>
        <Button label={t('venues.use')} isLoading={createVenue.isPending} onPress={submitVenue} />
      </SheetFooter>
    </>
  );
}
