import type { DeletionPreview } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { toLocalDateTime } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Says who takes over each hosted match and captained team. */
export function SuccessionList({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation();
  const { hostedMatches, captainedTeams } = preview;
  if (hostedMatches.length === 0 && captainedTeams.length === 0) {
    return null;
  }

  return (
    <Section title={t('accountDeletion.handedOverTitle')}>
      <ListCard>
        {hostedMatches.map(({ successor, ...match }) => (
          <ListRow
            key={match.id}
            title={getMatchTitle(match)}
            subtitle={
              successor
                ? t('accountDeletion.newHost', { name: successor.displayName })
                : t('accountDeletion.matchCancelled')
            }
            leading={<DateTile date={toLocalDateTime(match.startsAt, match.venue.timeZone).date} />}
          />
        ))}
        {captainedTeams.map(({ successor, ...team }) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={
              successor
                ? t('accountDeletion.newCaptain', { name: successor.displayName })
                : t('accountDeletion.teamDeleted')
            }
            leading={<Crest team={team} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
