import { swapItems, type Tie } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useClearingConsent } from '../../hooks/competition/useClearingConsent';
import { useDecideTie } from '../../hooks/competition/useCompetitionMutations';
import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { formatOrdinal, getTeamName } from '../../utils/fixtureTexts';
import { ClearedResultsDialog } from '../competition/ClearedResults';
import { SlotCrest } from '../competition/SlotCrest';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface TieDecisionSheetProps {
  view: CompetitionView;
  tie: Pick<Tie, 'teamIds'>;
  onClose: () => void;
}

export function TieDecisionSheet({ view, tie, onClose }: TieDecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [teamIds, setTeamIds] = useState(tie.teamIds);
  const decideTie = useDecideTie(view.tournament.id);
  const { submitRequest, consent, refusal } = useClearingConsent(decideTie, onClose);

  return (
    <>
      <Sheet isOpen title={t('standings.ties.title')} onClose={onClose}>
        <SheetBody>
          <Text color="foreground-secondary">{t('standings.ties.hint')}</Text>
          <ListCard>
            {teamIds.map((teamId, index) => (
              <ListRow
                key={teamId}
                title={getTeamName(view, teamId)}
                subtitle={t('standings.ties.position', { position: formatOrdinal(index + 1) })}
                leading={<SlotCrest team={view.teams.get(teamId)} size={36} />}
                action={
                  <IconButton
                    icon="arrow-up"
                    label={t('standings.ties.moveUp', { team: getTeamName(view, teamId) })}
                    isDisabled={index === 0}
                    onPress={() => setTeamIds(swapItems(teamIds, teamId, teamIds[index - 1] ?? teamId))}
                  />
                }
              />
            ))}
          </ListCard>
          {refusal && <Notice tone="danger" message={describeError(refusal)} />}
        </SheetBody>
        <SheetFooter>
          <Button
            label={t('standings.ties.save')}
            isLoading={decideTie.isPending}
            onPress={() => submitRequest({ teamIds, clearedFixtureIds: [] })}
          />
        </SheetFooter>
      </Sheet>
      {consent && <ClearedResultsDialog view={view} consent={consent} />}
    </>
  );
}
