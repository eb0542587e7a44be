import type { Standings } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { QualifiersSheet } from '../standings/QualifiersSheet';
import { findTiePrompt } from '../standings/tiePrompt';
import { Notice } from '../ui/Notice';
import { selectPage } from '../ui/PagedScreen';

/** Says why the bracket is still empty after the last group result, and lets an organizer fill it. */
export function QualifiersNotice({ view }: { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  const standings = useStandings(view.tournament)?.data;
  if (view.tournament.status !== 'running' || !standings?.unconfirmedQualifiers.length) {
    return null;
  }

  return (
    <View className="px-4 pt-4">
      {view.canManage ? (
        <OrganizerNotice view={view} standings={standings} />
      ) : (
        <Notice icon="hourglass-outline" message={t('bracket.awaitingQualifiers')} />
      )}
    </View>
  );
}

/** A tie can change the qualifiers, so it leads to the tables instead of the confirmation. */
function OrganizerNotice({ view, standings }: { view: CompetitionView; standings: Standings }): ReactNode {
  const { t } = useTranslation();
  const qualifiersSheet = useDisclosure();
  if (findTiePrompt(view, standings)) {
    return (
      <Notice
        tone="warning"
        message={t('standings.ties.heading')}
        action={{ label: t('tournamentTabs.standings'), onPress: () => selectPage('standings') }}
      />
    );
  }

  return (
    <>
      <Notice
        tone="success"
        message={t('standings.qualifiers.prompt')}
        action={{ label: t('standings.qualifiers.review'), onPress: qualifiersSheet.open }}
      />
      <QualifiersSheet {...qualifiersSheet.props} view={view} qualifiers={standings.unconfirmedQualifiers} />
    </>
  );
}
