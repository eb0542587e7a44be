import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { LANGUAGE_SETTINGS, useSettingsStore } from '../../store/settingsStore';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ThemePicker } from './ThemePicker';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <Card className="gap-4">
      <Field label={t('settings.theme')}>
        <ThemePicker
          label={t('settings.theme')}
          value={settings.theme}
          onChange={(theme) => useSettingsStore.setState({ theme })}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.language}
          onChange={(language) => useSettingsStore.setState({ language })}
        />
      </Field>
    </Card>
  );
}
