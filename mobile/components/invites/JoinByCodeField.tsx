import { redeemInviteSchema } from '@cinque/core';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getTargetHref, useRedeemInvite } from '../../hooks/invites/useInvites';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { FormField } from '../ui/Field';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

/** Opens the match, team or tournament of a typed code, a pasted link or a pasted invite message. */
export function JoinByCodeField(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: redeemInviteSchema, defaultValues: { code: '' } });
  const redeemInvite = useRedeemInvite();

  function submitCode(): void {
    form.submitForm(({ code }) =>
      redeemInvite.mutate(code, {
        form,
        onSuccess(target) {
          form.reset();
          router.push(getTargetHref(target));
        },
        onRefusal: (error) => form.setError('code', { message: describeError(error) }),
      }),
    );
  }

  async function pasteCode(): Promise<void> {
    form.setValue('code', await getStringAsync());
    submitCode();
  }

  return (
    <FormField control={form.control} name="code" label={t('invites.joinByCode')} isLabelHidden>
      {(field) => (
        <TextField
          {...field}
          icon="keypad-outline"
          placeholder={field.label}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitCode}
          trailing={
            field.value === '' ? (
              <TextButton label={t('invites.paste')} onPress={() => void pasteCode()} />
            ) : (
              <TextButton label={t('invites.open')} isLoading={redeemInvite.isPending} onPress={submitCode} />
            )
          }
        />
      )}
    </FormField>
  );
}
