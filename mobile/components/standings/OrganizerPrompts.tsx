import { listDecidableTies, type Tie } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishStandings } from '../../hooks/competition/useCompetitionMutations';
import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { listTeamNames } from '../../utils/fixtureTexts';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { QualifiersPrompt } from './QualifiersPrompt';
import { TieDecisionSheet } from './TieDecisionSheet';

/** What the tables need from an organizer: publishing, tie decisions and the qualifiers. Others see nothing. */
export function OrganizerPrompts({ view }: { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  const standings = useStandings(view.tournament)?.data;
  const [editedTie, setEditedTie] = useState<Tie | null>(null);
  if (!view.canManage || !standings?.groups.length) {
    return null;
  }
  const undecidedTies = standings.groups.flatMap(listDecidableTies).filter((tie) => tie.rule === 'seed');

  return (
    <>
      {!view.tournament.areStandingsPublished && <PublishPrompt tournamentId={view.tournament.id} />}
      {undecidedTies.map((tie) => (
        <Notice
          key={tie.teamIds.join()}
          tone="warning"
          message={t('standings.ties.prompt', { teams: listTeamNames(view, tie.teamIds) })}
          action={{ label: t('standings.ties.decide'), onPress: () => setEditedTie(tie) }}
        />
      ))}
      <QualifiersPrompt view={view} />
      {editedTie && <TieDecisionSheet view={view} tie={editedTie} onClose={() => setEditedTie(null)} />}
    </>
  );
}

function PublishPrompt({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const publishStandings = usePublishStandings(tournamentId);
  return (
    <>
      <Notice
        tone="accent"
        icon="eye-off-outline"
        message={t('standings.publish.prompt')}
        action={{ label: t('standings.publish.action'), onPress: dialog.open }}
      />
      <ConfirmDialog
        {...dialog.props}
        title={t('standings.publish.title')}
        message={t('standings.publish.message')}
        confirmLabel={t('standings.publish.confirm')}
        isLoading={publishStandings.isPending}
        onConfirm={() => publishStandings.mutate()}
      />
    </>
  );
}
