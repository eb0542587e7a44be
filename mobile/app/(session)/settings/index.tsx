import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AboutSection } from '../../../components/settings/AboutSection';
import { PreferencesSection } from '../../../components/settings/PreferencesSection';
import { PrivacySection } from '../../../components/settings/PrivacySection';
import { SettingsHeader } from '../../../components/settings/SettingsHeader';
import { SignOutRow } from '../../../components/settings/SignOutRow';
import { ListCard } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Mark } from '../../../components/ui/Mark';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useTranslation } from '../../../hooks/useTranslation';
import { joinFacts } from '../../../utils/text';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SettingsHeader />
        <PreferencesSection />
        <PrivacySection />
        <AboutSection />
        <Section title={t('settings.account')}>
          <ListCard>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              title={t('accountDeletion.title')}
              titleColor="danger-text"
              onPress={() => router.push('/settings/delete-account')}
            />
          </ListCard>
        </Section>
        <View className="items-center gap-2 pt-4">
          <Mark size={28} />
          <Text variant="meta">{joinFacts('Cinque', Constants.expoConfig?.version)}</Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
