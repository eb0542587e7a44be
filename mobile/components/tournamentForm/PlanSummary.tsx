import type { FormatPlanResult } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { describeFormatPlan } from '../../utils/formatPlanText';
import type { TournamentFormPage } from '../../utils/tournamentFormPages';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Stays in view above the form's button: the plan on the format page, or on any page the reason why it cannot work. */
export function PlanSummary({
  result,
  page,
}: {
  result: FormatPlanResult;
  page: TournamentFormPage;
}): ReactNode {
  const { t } = useTranslation();
  if (!result.isValid) {
    return <Notice tone="danger" message={t(`errors.${result.errorCode}`)} />;
  }
  return (
    page === 'format' && (
      <Text variant="meta" color="foreground-secondary" className="text-center">
        {describeFormatPlan(result.plan)}
      </Text>
    )
  );
}
