import type { LegalDocumentName } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LINK_HIT_SLOP = { top: 14, bottom: 14, left: 8, right: 8 };

/** The sentence is a row of views, because a link nested in a `Text` cannot enlarge its touch target. */
export function LegalConsent(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-my-3 flex-row flex-wrap justify-center gap-x-[3px] py-4">
      <Text variant="caption">{t('legal.consentStart')}</Text>
      <LegalLink name="terms" />
      <Text variant="caption">{t('legal.consentConjunction')}</Text>
      <LegalLink name="privacy" />
    </View>
  );
}

function LegalLink({ name }: { name: LegalDocumentName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="link" hitSlop={LINK_HIT_SLOP} onPress={() => router.push(`/${name}`)}>
      <Text variant="caption" color="foreground-secondary" className="underline">
        {t(`legal.${name}`)}
      </Text>
    </Touchable>
  );
}
