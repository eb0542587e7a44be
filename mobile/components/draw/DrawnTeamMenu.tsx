import { type Fixture, hasKnockoutStarted, isEliminated, swapItems } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReorderDraw } from '../../hooks/competition/useCompetitionMutations';
import { ActionSheet } from '../ui/ActionSheet';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import type { DrawnTeamProps } from './drawnTeamProps';
import { DrawSections } from './DrawSections';
import { ReplacementSheet } from './ReplacementSheet';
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
        title={team.name}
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
      />
      {action === 'swap' && <SwapSheet {...sheetProps} />}
      {action === 'replace' && <ReplacementSheet {...sheetProps} />}
      {action === 'withdraw' && <WithdrawalSheet {...sheetProps} canVoid={!hasKnockoutStarted(fixtures)} />}
    </>
  );
}

function SwapSheet({ view, team, onClose }: DrawnTeamProps): ReactNode {
  const { t } = useTranslation();
  const reorderDraw = useReorderDraw(view.tournament.id);
  const teamIds = view.tournament.teams.map(({ id }) => id);
  return (
    <Sheet
      isOpen
      title={t('draw.swap.title', { team: team.name })}
      subtitle={t('draw.swap.hint')}
      onClose={onClose}
    >
      <SheetBody>
        <DrawSections
          view={view}
          selectedTeamId={team.id}
          onSelect={(other) =>
            reorderDraw.mutate({ teamIds: swapItems(teamIds, team.id, other.id) }, { onSuccess: onClose })
          }
        />
      </SheetBody>
      {reorderDraw.isPending && (
        <SheetFooter>
          <Spinner />
        </SheetFooter>
      )}
    </Sheet>
  );
}
