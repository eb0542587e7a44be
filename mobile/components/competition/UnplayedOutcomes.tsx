import { type ResultEntry, SIDES } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { getSlotName } from '../../utils/fixtureTexts';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SheetBody, SheetFooter } from '../ui/Sheet';
import type { FixtureProps } from './FixtureTeams';
import { SlotCrest } from './SlotCrest';

interface UnplayedOutcomesProps extends FixtureProps {
  hasResult: boolean;
  onSave: (result: ResultEntry) => void;
  onBack: () => void;
}

/** The second page of the result sheet: every outcome other than a score. */
export function UnplayedOutcomes({
  view,
  fixture,
  hasResult,
  onSave,
  onBack,
}: UnplayedOutcomesProps): ReactNode {
  const { t } = useTranslation();
  const isGroupFixture = fixture.stage === 'group';

  return (
    <>
      <SheetBody>
        <ListCard>
          {SIDES.map((side) => (
            <ListRow
              key={side}
              title={t('results.forfeit', { team: getSlotName(view, fixture, side) })}
              subtitle={t('results.forfeitHint', {
                team: getSlotName(view, fixture, side === 'A' ? 'B' : 'A'),
              })}
              leading={<SlotCrest team={view.teams.get(fixture[`team${side}Id`])} size={44} />}
              trailing={null}
              onPress={() => onSave({ status: 'forfeit', forfeitedBy: side })}
            />
          ))}
          <ListRow
            title={t('results.doubleForfeit')}
            subtitle={t(isGroupFixture ? 'results.doubleForfeitHint' : 'results.nobodyAdvances')}
            leading={<IconTile icon="flag" tone="warning" />}
            trailing={null}
            onPress={() => onSave({ status: 'double_forfeit' })}
          />
          <ListRow
            title={t('results.void')}
            subtitle={t(isGroupFixture ? 'results.voidHint' : 'results.nobodyAdvances')}
            leading={<IconTile icon="ban" tone="neutral" />}
            trailing={null}
            onPress={() => onSave({ status: 'void' })}
          />
          {hasResult && (
            <ListRow
              title={t('results.remove')}
              subtitle={t('results.removeHint')}
              titleColor="danger-text"
              leading={<IconTile icon="arrow-undo" tone="danger" />}
              trailing={null}
              onPress={() => onSave({ status: 'pending' })}
            />
          )}
        </ListCard>
      </SheetBody>
      <SheetFooter>
        <Button variant="secondary" label={t('results.backToScore')} onPress={onBack} />
      </SheetFooter>
    </>
  );
}
