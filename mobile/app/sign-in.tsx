import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegalConsent } from '../components/legal/LegalConsent';
import { EmailForm } from '../components/session/EmailForm';
import { SignInHeading } from '../components/session/SignInHeading';
import { SignInHero } from '../components/session/SignInHero';
import { SocialSignInButtons } from '../components/session/SocialSignInButtons';
import { StatusBarScrim } from '../components/session/StatusBarScrim';
import { Mark } from '../components/ui/Mark';
import { Notice } from '../components/ui/Notice';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Text } from '../components/ui/Text';
import { useTranslation } from '../hooks/useTranslation';
import { useSessionStore } from '../store/sessionStore';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasExpired, isAccountDeleted } = useSessionStore();

  return (
    <View className="flex-1">
      <ScrollBody layout="edgeToEdge">
        <SignInHero />
        <View className="gap-3 px-6 pb-4">
          <View className="mb-2 flex-row items-center gap-3">
            <Mark size={48} />
            <Text variant="display">Cinque</Text>
          </View>
          <SignInHeading hasNotice={hasExpired || isAccountDeleted} />
          {hasExpired && <Notice tone="warning" message={t('signIn.sessionExpired')} />}
          {isAccountDeleted && <Notice tone="success" message={t('accountDeletion.done')} />}
          <EmailForm />
          <SocialSignInButtons />
          <LegalConsent />
        </View>
      </ScrollBody>
      <StatusBarScrim />
    </View>
  );
}
