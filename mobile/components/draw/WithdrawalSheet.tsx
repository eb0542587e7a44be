import { type TeamWithdrawalRequest, teamWithdrawalSchema } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useClearingConsent } from '../../hooks/competition/useClearingConsent';
import { useWithdrawDrawnTeam } from '../../hooks/competition/useCompetitionMutations';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { ClearedResultsDialog } from '../competition/ClearedResults';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { OptionTiles } from '../ui/OptionTiles';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DrawnTeamBanner } from './DrawnTeamBanner';
import type { DrawnTeamProps } from './drawnTeamProps';

const MODE_ICONS = { forfeit: 'flag-outline', void: 'ban-outline' } as const;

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
      <Sheet isOpen title={t('draw.withdrawal.title')} onClose={onClose}>
        <SheetBody>
          <DrawnTeamBanner view={view} team={team} />
          {canVoid && (
            <Field label={t('draw.withdrawal.mode')}>
              <OptionTiles
                label={t('draw.withdrawal.mode')}
                options={modeOptions}
                renderSymbol={(value, color) => <Icon name={MODE_ICONS[value]} size={24} color={color} />}
                value={mode}
                onChange={setMode}
              />
            </Field>
          )}
          <Text color="foreground-secondary">{t(`draw.withdrawal.hints.${mode}`)}</Text>
        </SheetBody>
        <SheetFooter>
          {refusal && <Notice tone="danger" message={describeError(refusal)} />}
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
