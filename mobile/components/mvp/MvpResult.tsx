import type { MvpOutcome, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName, joinFacts } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { PlayerCountRow } from '../tournaments/PlayerCountRow';
import { Avatar } from '../ui/Avatar';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { VirtualCardList } from '../ui/VirtualCardList';
import { CelebrationCard } from './CelebrationCard';

export function MvpResult({
  tournament,
  outcome,
}: {
  tournament: TournamentDetail;
  outcome: MvpOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const { tally, winnerId, decidedBy } = outcome;
  const winner = tally.find(({ user }) => user.id === winnerId);
  const winnerTeam = tournament.teams.find(({ id }) => id === winner?.teamId);

  /** The winner ranks first alone, even when level on votes. */
  function getRunnerUpRank(voteCount: number): number {
    return tally.findIndex((entry) => entry !== winner && entry.voteCount === voteCount) + 1;
  }

  return (
    <VirtualCardList
      data={tally}
      keyExtractor={({ user }) => user.id}
      ListHeaderComponent={
        <View className="gap-3">
          {winner && (
            <CelebrationCard
              icon="star"
              label={t('mvp.title')}
              name={getDisplayName(winner.user)}
              detail={joinFacts(winnerTeam?.name, t('mvp.voteCount', { count: winner.voteCount }))}
              emblem={
                <ProfileLink user={winner.user}>
                  <Avatar user={winner.user} size={88} ringColor="gold" />
                </ProfileLink>
              }
            />
          )}
          {decidedBy !== null && decidedBy !== 'votes' && (
            <Notice message={t(`mvp.decidedBy.${decidedBy}`)} />
          )}
          <Section title={t('mvp.tally')} />
        </View>
      }
      renderRow={(item) => (
        <PlayerCountRow
          tournament={tournament}
          player={item}
          rank={item === winner ? 1 : getRunnerUpRank(item.voteCount)}
          count={item.voteCount}
          countLabel={t('mvp.voteCount', { count: item.voteCount })}
          isLeader={item === winner}
        />
      )}
    />
  );
}
