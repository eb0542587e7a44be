import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { TournamentForm } from '../../utils/tournamentForm';
import { TOURNAMENT_FORM_PAGES, type TournamentFormPage } from '../../utils/tournamentFormPages';
import { PageTabs } from '../ui/PageTabs';
import { DetailFields } from './DetailFields';
import { FormatFields } from './FormatFields';
import { RegistrationFields } from './RegistrationFields';

interface PageProps {
  page: TournamentFormPage;
  /** Hides the settings that the draw has fixed. */
  isDrawn?: boolean;
}

export function TournamentFormTabs({
  page,
  isDrawn,
  onChange,
}: PageProps & { onChange: (page: TournamentFormPage) => void }): ReactNode {
  const { t } = useTranslation();
  const tabs = TOURNAMENT_FORM_PAGES.filter((value) => !isDrawn || value !== 'format').map((value) => ({
    value,
    label: t(`tournamentForm.pages.${value}`),
  }));
  return <PageTabs tabs={tabs} value={page} onChange={onChange} />;
}

/** One page of the fields that Create tournament and Edit tournament share. */
export function TournamentFormFields({
  form,
  page,
  isDrawn = false,
}: PageProps & { form: TournamentForm }): ReactNode {
  switch (page) {
    case 'details':
      return <DetailFields form={form} isDrawn={isDrawn} />;
    case 'format':
      return <FormatFields form={form} />;
    case 'registration':
      return <RegistrationFields control={form.control} isDrawn={isDrawn} />;
  }
}
