import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { FeatureCard } from '../ui/FeatureCard';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SECONDARY_ENTRIES = [
  { name: 'tournament', icon: 'trophy', tone: 'primary', href: '/tournaments/new' },
  { name: 'team', icon: 'shirt', tone: 'accent', href: '/teams/new' },
] as const;

export function CreateMenu(): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();

  function openForm(href: Href): void {
    menu.close();
    router.push(href);
  }

  return (
    <>
      <Button isCompact icon="add" label={t('home.create')} onPress={menu.open} />
      <Sheet {...menu.props} title={t('home.create')}>
        <SheetBody>
          <Touchable onPress={() => openForm('/matches/new')}>
            <FeatureCard
              icon="football"
              title={t('home.createMenu.match')}
              message={t('home.createMenu.matchHint')}
            />
          </Touchable>
          <SecondaryEntries onSelect={openForm} />
        </SheetBody>
      </Sheet>
    </>
  );
}

/** Cards side by side, or rows where the cards would be too narrow for their text. */
function SecondaryEntries({ onSelect }: { onSelect: (href: Href) => void }): ReactNode {
  const { t } = useTranslation();
  if (useIsNarrow()) {
    return (
      <ListCard>
        {SECONDARY_ENTRIES.map(({ name, icon, tone, href }) => (
          <ListRow
            key={name}
            title={t(`home.createMenu.${name}`)}
            subtitle={t(`home.createMenu.${name}Hint`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => onSelect(href)}
          />
        ))}
      </ListCard>
    );
  }
  return (
    <View className="flex-row gap-3">
      {SECONDARY_ENTRIES.map(({ name, icon, tone, href }) => (
        <Touchable key={name} className="flex-1" onPress={() => onSelect(href)}>
          <Card className="grow gap-1">
            <IconTile icon={icon} tone={tone} />
            <Text weight="bold" className="pt-2">
              {t(`home.createMenu.${name}`)}
            </Text>
            <Text variant="meta">{t(`home.createMenu.${name}Hint`)}</Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}
