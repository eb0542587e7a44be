import { type Fixture, hasKnockoutStarted, isEliminated } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ActionSheet } from '../ui/ActionSheet';
import { DrawnTeamBanner } from './DrawnTeamBanner';
import type { DrawnTeamProps } from './drawnTeamProps';
import { ReplacementSheet } from './ReplacementSheet';
import { SwapSheet } from './SwapSheet';
import { WithdrawalSheet } from './WithdrawalSheet';

interface DrawnTeamMenuProps extends DrawnTeamProps {
  fixtures: Fixture[];
  isOpen: boolean;
  isLocked: boolean;
}

export function DrawnTeamMenu({
  view,
  team,
  fixtures,
  isLocked,
  ...menuProps
}: DrawnTeamMenuProps): ReactNode {
  const { t } = useTranslation();
  const [action, setAction] = useState<'swap' | 'replace' | 'withdraw' | null>(null);
  const sheetProps = { view, team, onClose: () => setAction(null) };

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={t('draw.teamMenu')}
        actions={[
          {
            label: t('draw.swap.action'),
            icon: 'swap-vertical',
            disabledReason: isLocked ? t('errors.DRAW_LOCKED') : undefined,
            onPress: () => setAction('swap'),
          },
          { label: t('draw.replacement.action'), icon: 'repeat', onPress: () => setAction('replace') },
          team.status !== 'withdrawn' && {
            label: t('draw.withdrawal.action'),
            icon: 'exit-outline',
            isDestructive: true,
            disabledReason: isEliminated(fixtures, team.id) ? t('errors.TEAM_ALREADY_ELIMINATED') : undefined,
            onPress: () => setAction('withdraw'),
          },
        ]}
      >
        <DrawnTeamBanner view={view} team={team} />
      </ActionSheet>
      {action === 'swap' && <SwapSheet {...sheetProps} />}
      {action === 'replace' && <ReplacementSheet {...sheetProps} />}
      {action === 'withdraw' && <WithdrawalSheet {...sheetProps} canVoid={!hasKnockoutStarted(fixtures)} />}
    </>
  );
}
