import type { ReactNode } from 'react';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { Card } from '../ui/Card';
import { GroupDecisionCard } from './GroupDecisionCard';
import { PublishRow } from './PublishRow';

/** What the tables need from an organizer: tie decisions, the qualifiers and publishing. Others see nothing. */
export function OrganizerPrompts({ view }: { view: CompetitionView }): ReactNode {
  const { id, format, areStandingsPublished } = view.tournament;
  if (!view.canManage || format === 'knockout') {
    return null;
  }

  return (
    <>
      <GroupDecisionCard view={view} />
      {!areStandingsPublished && (
        <Card>
          <PublishRow tournamentId={id} />
        </Card>
      )}
    </>
  );
}
