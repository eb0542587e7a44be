import { pairKnockoutSeeds, type Qualifier } from '@cinque/core';
import type { ReactNode } from 'react';

import { useConfirmQualifiers } from '../../hooks/competition/useCompetitionMutations';
import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeGroupPosition, getFirstRoundName, getTeamName } from '../../utils/fixtureTexts';
import { SlotCrest } from '../competition/SlotCrest';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';

interface QualifiersProps {
  view: CompetitionView;
  /** In seed order. */
  qualifiers: Qualifier[];
}

/** Previews the first knockout round and confirms its teams. */
export function QualifiersSheet({
  view,
  qualifiers,
  ...sheetProps
}: QualifiersProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  const confirmQualifiers = useConfirmQualifiers(view.tournament.id);
  const teamIds = qualifiers.map((qualifier) => qualifier.teamId);

  return (
    <Sheet {...sheetProps} title={t('standings.qualifiers.title')} subtitle={t('standings.qualifiers.hint')}>
      <SheetBody>
        <FirstRoundPairs view={view} qualifiers={qualifiers} />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('standings.qualifiers.confirm')}
          isLoading={confirmQualifiers.isPending}
          onPress={() => confirmQualifiers.mutate({ teamIds }, { onSuccess: sheetProps.onClose })}
        />
      </SheetFooter>
    </Sheet>
  );
}

function FirstRoundPairs({ view, qualifiers }: QualifiersProps): ReactNode {
  const { plan } = view;
  return pairKnockoutSeeds(plan.knockoutTeamCount).map((seeds, pairIndex) => {
    const pair = qualifiers.filter((_qualifier, index) => seeds.includes(index + 1));
    return (
      <Field key={seeds[0]} label={getFirstRoundName(plan, pairIndex, pair.length)}>
        <ListCard>
          {pair.map(({ teamId, groupLabel, position }) => (
            <ListRow
              key={teamId}
              title={getTeamName(view, teamId)}
              subtitle={describeGroupPosition(position, plan.groupSizes.length > 1 ? groupLabel : null)}
              leading={<SlotCrest team={view.teams.get(teamId)} size={36} />}
            />
          ))}
        </ListCard>
      </Field>
    );
  });
}
