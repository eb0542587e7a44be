import { startSignInSchema } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSendSignInCode } from '../../hooks/session/useSignIn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { TextField } from '../ui/TextField';

export function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: startSignInSchema, defaultValues: { email: '' } });
  const sendCode = useSendSignInCode();

  function submitEmail(): void {
    form.submitForm(({ email }) =>
      sendCode.mutate(
        { email },
        {
          form,
          onSuccess: () => router.push({ pathname: '/verify-code', params: { email } }),
        },
      ),
    );
  }

  return (
    <>
      <FormField control={form.control} name="email" label={t('signIn.email')} isLabelHidden>
        {(field) => (
          <TextField
            {...field}
            icon="mail-outline"
            placeholder={field.label}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitEmail}
          />
        )}
      </FormField>
      <Button label={t('signIn.sendCode')} isLoading={sendCode.isPending} onPress={submitEmail} />
    </>
  );
}
