import { type TeamWithdrawalRequest, teamWithdrawalSchema } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClearingConsent } from '../../hooks/competition/useClearingConsent';
import { useWithdrawDrawnTeam } from '../../hooks/competition/useCompetitionMutations';
import { describeError } from '../../locales/errorTexts';
import { ClearedResultsDialog } from '../competition/ClearedResults';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { DrawnTeamProps } from './drawnTeamProps';

export function WithdrawalSheet({
  view,
  team,
  canVoid,
  onClose,
}: DrawnTeamProps & { canVoid: boolean }): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<TeamWithdrawalRequest['mode']>('forfeit');
  const withdrawTeam = useWithdrawDrawnTeam(view.tournament.id);
  const { submitRequest, consent, refusal } = useClearingConsent(withdrawTeam, onClose);
  const modeOptions = teamWithdrawalSchema.shape.mode.options.map((value) => ({
    value,
    label: t(`draw.withdrawal.modes.${value}`),
  }));

  return (
    <>
      <Sheet isOpen title={t('draw.withdrawal.title', { team: team.name })} onClose={onClose}>
        <SheetBody>
          {canVoid && (
            <Field label={t('draw.withdrawal.mode')}>
              <SegmentedControl
                label={t('draw.withdrawal.mode')}
                options={modeOptions}
                value={mode}
                onChange={setMode}
              />
            </Field>
          )}
          <Text color="foreground-secondary">{t(`draw.withdrawal.hints.${mode}`)}</Text>
          {refusal && <Notice tone="danger" message={describeError(refusal)} />}
        </SheetBody>
        <SheetFooter>
          <Button
            variant="danger"
            label={t('draw.withdrawal.action')}
            isLoading={withdrawTeam.isPending}
            onPress={() => submitRequest({ teamId: team.id, mode, clearedFixtureIds: [] })}
          />
        </SheetFooter>
      </Sheet>
      {consent && <ClearedResultsDialog view={view} consent={consent} />}
    </>
  );
}
