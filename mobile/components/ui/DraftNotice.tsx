import type { ReactNode } from 'react';

import type { DraftRestoration } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from './Notice';

/** Says that a form opened with unsaved edits, which could otherwise pass for the saved values. */
export function DraftNotice({ form }: { form: DraftRestoration }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.discardDraft'), onPress: form.resetToDefaults };
  return (
    form.isDraftRestored && (
      <Notice icon="create-outline" message={t('common.draftRestored')} action={action} />
    )
  );
}
