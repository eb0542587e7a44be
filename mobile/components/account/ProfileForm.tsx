import { type Account, citySchema, DEFAULT_SPORT, profileSchema } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { PROFILE_DRAFT_KEY, useSaveProfile } from '../../hooks/account/useAccount';
import { useUpload } from '../../hooks/media/useUpload';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { CityField } from '../places/CityField';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { FormField } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { LevelField } from '../ui/LevelField';
import { ScrollBody } from '../ui/ScrollBody';
import { MultipleSportsPicker } from '../ui/SportPickers';
import { TextField } from '../ui/TextField';
import { ProfilePhotoCard } from './ProfilePhotoCard';

const formSchema = profileSchema.omit({ homeCityId: true }).extend({ homeCity: citySchema.nullable() });

interface ProfileFormProps {
  account: Account;
  submitLabel: string;
  onSaved?: () => void;
}

export function ProfileForm({ account, submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  // Profile setup is still visible when its save sets `hasProfile`.
  const [isEditing] = useState(account.hasProfile);
  const form = useDraftForm({
    draftKey: PROFILE_DRAFT_KEY,
    schema: formSchema,
    defaultValues: {
      displayName: account.displayName,
      sports: account.hasProfile ? account.sports : [DEFAULT_SPORT],
      level: account.level,
      photoKey: account.photoKey,
      homeCity: account.homeCity,
    },
  });
  const [displayName, photoKey = null] = useWatch({
    control: form.control,
    name: ['displayName', 'photoKey'],
  });
  const photoUpload = useUpload('profile_photo', (key) => form.setValue('photoKey', key));

  function submitProfile(): void {
    form.submitForm(({ homeCity, ...profile }) =>
      saveProfile.mutate({ ...profile, homeCityId: homeCity?.id ?? null }, { form, onSuccess: onSaved }),
    );
  }

  return (
    <>
      <ScrollBody layout="form">
        {isEditing && <DraftNotice form={form} />}
        <ProfilePhotoCard
          user={{ ...account, displayName, photoKey }}
          upload={photoUpload}
          onRemove={() => form.setValue('photoKey', null)}
        />
        <FormField control={form.control} name="displayName" label={t('profile.displayName')}>
          {(field) => (
            <TextField
              {...field}
              placeholder={t('profile.displayNamePlaceholder')}
              autoComplete="name"
              autoCapitalize="words"
              returnKeyType="done"
            />
          )}
        </FormField>
        <FormField control={form.control} name="sports" label={t('profile.sports')}>
          {(field) => <MultipleSportsPicker {...field} />}
        </FormField>
        <FormField control={form.control} name="level" label={t('levels.label')} isLabelHidden>
          {(field) => <LevelField {...field} />}
        </FormField>
        <FormField
          control={form.control}
          name="homeCity"
          label={t('cities.homeCity')}
          hint={t('cities.homeCityHint')}
        >
          {(field) => <CityField {...field} isClearable />}
        </FormField>
      </ScrollBody>
      <Footer>
        <Button
          label={submitLabel}
          isLoading={saveProfile.isPending || photoUpload.status === 'pending'}
          onPress={submitProfile}
        />
      </Footer>
    </>
  );
}
