import { foldSearchText, type MvpPoll, type TournamentDetail, type UserSummary } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { CardSegment } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { VirtualList } from '../ui/VirtualList';
import { CandidateRow } from './CandidateRow';
import { VoteFooter } from './VoteFooter';
import { VotingCountdown } from './VotingCountdown';

const MIN_SEARCHABLE_CANDIDATE_COUNT = 12;

interface MvpBallotProps {
  tournament: TournamentDetail;
  poll: MvpPoll;
  onRefresh: () => Promise<unknown>;
}

export function MvpBallot({ tournament, poll, onRefresh }: MvpBallotProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const [chosenUser, setChosenUser] = useState<UserSummary>();

  const isVoter = poll.candidates.some(({ user }) => user.id === userId);
  const votedUser = poll.candidates.find(({ user }) => user.id === poll.ownCandidateId)?.user;
  const selectedUser = chosenUser ?? votedUser;
  const rows = tournament.teams
    .flatMap((team) =>
      poll.candidates.filter(({ teamId }) => teamId === team.id).map(({ user }) => ({ user, team })),
    )
    .filter(({ user }) => user.id !== userId)
    .filter(({ user, team }) =>
      foldSearchText(`${user.displayName} ${team.name}`).includes(foldSearchText(searchText)),
    );

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ user }) => user.id}
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <VotingCountdown poll={poll} />
            {!isVoter && <Notice message={t('errors.NOT_MVP_VOTER')} />}
            {poll.candidates.length >= MIN_SEARCHABLE_CANDIDATE_COUNT && (
              <TextField
                icon="search"
                label={t('mvp.search')}
                placeholder={t('mvp.search')}
                returnKeyType="search"
                autoCorrect={false}
                value={searchText}
                onChange={setSearchText}
              />
            )}
          </View>
        }
        ListEmptyComponent={<Notice icon="search" message={t('mvp.noMatch')} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <CandidateRow
              {...item}
              isSelected={item.user.id === selectedUser?.id}
              isOwnVote={item.user.id === poll.ownCandidateId}
              isDisabled={!isVoter}
              onSelect={() => setChosenUser(item.user)}
            />
          </CardSegment>
        )}
      />
      {isVoter && (
        // The key discards a refusal when the selection changes.
        <VoteFooter
          key={chosenUser?.id}
          tournamentId={tournament.id}
          selectedUser={selectedUser}
          votedUser={votedUser}
        />
      )}
    </>
  );
}
