import type { ReactNode } from 'react';

import { useSocialProviders, useSocialSignIn } from '../../hooks/session/useSignIn';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const BUTTON_VARIANTS = { apple: 'inverse', google: 'secondary' } as const;

export function SocialSignInButtons(): ReactNode {
  const { t } = useTranslation();
  const providers = useSocialProviders();
  const signIn = useSocialSignIn();
  if (providers.length === 0) {
    return null;
  }

  return (
    <>
      <Text variant="meta" className="text-center">
        {t('socialSignIn.separator')}
      </Text>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant={BUTTON_VARIANTS[provider]}
          icon={`logo-${provider}`}
          label={t(`socialSignIn.${provider}`)}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}
