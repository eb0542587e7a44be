import { getMvpDeadline, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { selectPage } from '../ui/PagedScreen';
import { CelebrationCard } from './CelebrationCard';
import { GroupWinners } from './GroupWinners';

/** The champion and the MVP of a finished tournament. */
export function TournamentHonours({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { teams, championId, finishedAt, mvp } = tournament;
  if (finishedAt === null) {
    return null;
  }

  const champion = teams.find(({ id }) => id === championId);
  const votingDeadline = getMvpDeadline(finishedAt);
  const isVotingOpen =
    mvp === null && now < votingDeadline && teams.some((team) => team.playerIds.length > 0);

  return (
    <>
      {champion ? (
        <CelebrationCard
          icon="trophy"
          label={t('closing.champions')}
          name={champion.name}
          detail={t('closing.winnersOf', { tournament: tournament.name })}
          emblem={<Crest team={champion} size={88} />}
        />
      ) : (
        <GroupWinners tournament={tournament} />
      )}
      {mvp && (
        <ListCard>
          <ListRow
            title={getDisplayName(mvp)}
            subtitle={t('mvp.title')}
            leading={<Avatar user={mvp} size={44} ringColor="gold" />}
            onPress={() => selectPage('mvp')}
          />
        </ListCard>
      )}
      {isVotingOpen && (
        <ListCard>
          <ListRow
            title={t('mvp.votingOpen')}
            subtitle={t('mvp.closes', { time: formatRelativeTime(votingDeadline, now) })}
            leading={<IconTile icon="star" tone="warning" />}
            onPress={() => selectPage('mvp')}
          />
        </ListCard>
      )}
    </>
  );
}
