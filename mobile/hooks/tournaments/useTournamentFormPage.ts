import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { type TournamentForm, tournamentFormSchema } from '../../utils/tournamentForm';
import { PAGE_BY_FIELD, type TournamentFormPage } from '../../utils/tournamentFormPages';

const FIELD_NAMES = tournamentFormSchema.keyof().options;

/** Returns the visible page of `form` and its setter. A failed submission opens the page of the invalid field. */
export function useTournamentFormPage(
  { control, setFocus }: TournamentForm,
  initialPage: TournamentFormPage = 'details',
): [TournamentFormPage, (page: TournamentFormPage) => void] {
  const [page, setPage] = useState(initialPage);
  const [handledSubmitCount, setHandledSubmitCount] = useState(0);
  const { errors, submitCount } = useFormState({ control });
  const invalidField = FIELD_NAMES.find((name) => name in errors);

  if (invalidField !== undefined && submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    setPage(PAGE_BY_FIELD[invalidField]);
  }

  // react-hook-form cannot scroll to a field that was not mounted when it became invalid.
  useEffect(() => {
    if (invalidField !== undefined && PAGE_BY_FIELD[invalidField] === page) {
      setFocus(invalidField);
    }
  }, [invalidField, page, setFocus]);

  return [page, setPage];
}
