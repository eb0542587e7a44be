import { type TeamSettings, teamSettingsSchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';

import { type Upload, useUpload } from '../../hooks/media/useUpload';
import { type DraftForm, useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { PictureButton } from '../media/PictureButton';
import { UploadStatus } from '../media/UploadStatus';
import { FormField, getControlClassName } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { SportPicker } from '../ui/SportPickers';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ColorPicker } from './ColorPicker';
import { TeamBanner } from './TeamBanner';
import { describeTeam } from './teamTexts';

interface TeamForm extends DraftForm<z.input<typeof teamSettingsSchema>, TeamSettings> {
  /** The current values, which may be invalid. */
  settings: TeamSettings;
  crestUpload: Upload;
}

export function useTeamForm(draftKey: string, defaultValues: TeamSettings): TeamForm {
  const form = useDraftForm({ draftKey, schema: teamSettingsSchema, defaultValues });
  const settings = { ...defaultValues, ...useWatch({ control: form.control }) };
  const crestUpload = useUpload('crest', (key) => form.setValue('crestKey', key));
  return { ...form, settings, crestUpload };
}

/** The settings of a team, under a banner that previews them. */
export function TeamFields({ form, memberCount }: { form: TeamForm; memberCount: number }): ReactNode {
  const { t } = useTranslation();
  const { control, settings } = form;

  return (
    <>
      <TeamBanner
        team={{ ...settings, name: settings.name.trim() || t('teams.unnamed') }}
        subtitle={describeTeam({ sport: settings.sport, memberCount })}
      />
      <FormField control={control} name="name" label={t('teams.name')}>
        {(field) => (
          <TextField
            {...field}
            placeholder={t('teams.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </FormField>
      <FormField control={control} name="sport" label={t('teams.sport')}>
        {(field) => <SportPicker {...field} />}
      </FormField>
      <View className="flex-row items-end gap-3">
        {(['primaryColor', 'secondaryColor'] as const).map((name) => (
          <FormField key={name} control={control} name={name} label={t(`teams.${name}`)} className="flex-1">
            {(field) => <ColorPicker {...field} />}
          </FormField>
        ))}
      </View>
      <CrestField form={form} />
    </>
  );
}

function CrestField({ form: { control, settings, crestUpload } }: { form: TeamForm }): ReactNode {
  const { t } = useTranslation();
  const hasCrest = settings.crestKey !== null;
  const label = t(hasCrest ? 'teams.changeCrest' : 'teams.addCrest');

  return (
    <FormField control={control} name="crestKey" label={t('teams.crest')}>
      {({ onChange }) => (
        <>
          <PictureButton
            label={label}
            purpose="crest"
            upload={crestUpload}
            hasPicture={hasCrest}
            className={`${getControlClassName({})} gap-2.5 px-3.5`}
            onRemove={() => onChange(null)}
          >
            <Icon
              name={hasCrest ? 'checkmark-circle' : 'image-outline'}
              color={hasCrest ? 'success-text' : 'foreground-muted'}
            />
            <Text variant="input" className="flex-1">
              {label}
            </Text>
            <Icon name="chevron-forward" size={18} color="foreground-muted" />
          </PictureButton>
          <UploadStatus upload={crestUpload} />
        </>
      )}
    </FormField>
  );
}
