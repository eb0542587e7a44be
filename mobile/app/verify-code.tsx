import { SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SignInCodeInput } from '../components/session/SignInCodeInput';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { Footer } from '../components/ui/Footer';
import { Illustration } from '../components/ui/Illustration';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { useSendSignInCode, useVerifySignInCode } from '../hooks/session/useSignIn';
import { useAdapters } from '../hooks/useAdapters';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../locales/errorTexts';

export default function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { email } = useLocalSearchParams<{ email: string }>();
  const isNarrow = useIsNarrow();
  const sendCode = useSendSignInCode();
  const verifyCode = useVerifySignInCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  function submitCode(submittedCode: string): void {
    verifyCode.mutate(
      { email, code: submittedCode },
      { onRefusal: (refusal) => setError(describeError(refusal)) },
    );
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(undefined);
    if (isCodeComplete(nextCode)) {
      submitCode(nextCode);
    }
  }

  function confirmResend(): void {
    changeCode('');
    setResendCount((count) => count + 1);
    toast.showToast({ text: t('signIn.resent') });
  }

  return (
    <Screen title={t('signIn.title')}>
      <ScrollBody layout="form">
        <View className="items-center gap-2 p-2">
          {/* On a small phone, the keyboard leaves no room for it. */}
          {!isNarrow && <Illustration icon="mail-unread-outline" />}
          <Text role="heading" variant="title" className="mt-2 text-center">
            {t('signIn.checkEmail')}
          </Text>
          <Text color="foreground-secondary" className="text-center">
            {t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
          </Text>
        </View>
        <Field label={t('signIn.codeDigit')} isLabelHidden error={error}>
          <SignInCodeInput
            key={resendCount}
            label={t('signIn.codeDigit')}
            hasError={error !== undefined}
            onChange={changeCode}
          />
        </Field>
        <TextButton
          label={t('signIn.resend')}
          isLoading={sendCode.isPending}
          onPress={() => sendCode.mutate({ email }, { onSuccess: confirmResend })}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('signIn.continue')}
          isLoading={verifyCode.isPending}
          onPress={() => (isCodeComplete(code) ? submitCode(code) : setError(t('signIn.codeIncomplete')))}
        />
      </Footer>
    </Screen>
  );
}

function isCodeComplete(code: string): boolean {
  return signInCodeSchema.safeParse(code).success;
}
