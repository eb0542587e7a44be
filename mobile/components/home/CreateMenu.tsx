import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Button } from '../ui/Button';

const ENTRIES = [
  { name: 'match', icon: 'football-outline', href: '/matches/new' },
  { name: 'tournament', icon: 'trophy-outline', href: '/tournaments/new' },
  { name: 'team', icon: 'shirt-outline', href: '/teams/new' },
] as const;

export function CreateMenu(): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const actions = ENTRIES.map(({ name, icon, href }): SheetAction => ({
    icon,
    label: t(`home.createMenu.${name}`),
    description: t(`home.createMenu.${name}Hint`),
    onPress: () => router.push(href),
  }));

  return (
    <>
      <Button isCompact icon="add" label={t('home.create')} onPress={menu.open} />
      <ActionSheet {...menu.props} title={t('home.create')} actions={actions} />
    </>
  );
}
