import { listTiedNextPlacedIds, pairKnockoutSeeds, type Qualifier } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmQualifiers } from '../../hooks/competition/useCompetitionMutations';
import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  describeGroupPosition,
  getFirstRoundName,
  getTeamName,
  listTeamNames,
} from '../../utils/fixtureTexts';
import { SlotCrest } from '../competition/SlotCrest';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TieDecisionSheet } from './TieDecisionSheet';

/** Shown to an organizer from the last group result until the qualifiers are confirmed. */
export function QualifiersPrompt({
  view,
  className,
}: {
  view: CompetitionView;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const qualifiers = useStandings(view.tournament)?.data?.unconfirmedQualifiers ?? [];
  const confirmQualifiers = useConfirmQualifiers(view.tournament.id);
  if (!view.canManage || qualifiers.length === 0) {
    return null;
  }
  const teamIds = qualifiers.map((qualifier) => qualifier.teamId);

  return (
    <View className={clsx('gap-3', className)}>
      <NextPlacedTiePrompt view={view} qualifierIds={teamIds} />
      <Notice
        tone="success"
        message={t('standings.qualifiers.prompt')}
        action={{ label: t('standings.qualifiers.review'), onPress: sheet.open }}
      />
      <Sheet
        {...sheet.props}
        title={t('standings.qualifiers.title')}
        subtitle={t('standings.qualifiers.hint')}
      >
        <SheetBody>
          <FirstRoundPairs view={view} qualifiers={qualifiers} />
        </SheetBody>
        <SheetFooter>
          <Button
            label={t('standings.qualifiers.confirm')}
            isLoading={confirmQualifiers.isPending}
            onPress={() => confirmQualifiers.mutate({ teamIds }, { onSuccess: sheet.close })}
          />
        </SheetFooter>
      </Sheet>
    </View>
  );
}

function NextPlacedTiePrompt({
  view,
  qualifierIds,
}: {
  view: CompetitionView;
  qualifierIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { tournament, plan } = view;
  const sheet = useDisclosure();
  const groups = useStandings(tournament)?.data?.groups ?? [];
  const withdrawnTeamIds = tournament.teams
    .filter(({ status }) => status === 'withdrawn')
    .map(({ id }) => id);
  const teamIds = listTiedNextPlacedIds(plan, groups, withdrawnTeamIds);
  if (teamIds.length === 0) {
    return null;
  }
  const eliminatedIds = teamIds.filter((teamId) => !qualifierIds.includes(teamId));

  return (
    <>
      <Notice
        tone="warning"
        message={t('standings.qualifiers.tie', {
          teams: listTeamNames(view, teamIds),
          eliminated: listTeamNames(view, eliminatedIds),
        })}
        action={{ label: t('standings.ties.change'), onPress: sheet.open }}
      />
      {sheet.props.isOpen && <TieDecisionSheet view={view} tie={{ teamIds }} onClose={sheet.close} />}
    </>
  );
}

function FirstRoundPairs({
  view,
  qualifiers,
}: {
  view: CompetitionView;
  qualifiers: Qualifier[];
}): ReactNode {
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
