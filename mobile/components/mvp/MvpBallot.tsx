import {
  foldSearchText,
  type MvpCandidate,
  type MvpPoll,
  type TournamentDetail,
  type TournamentTeam,
  type UserSummary,
} from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useSession } from '../../hooks/session/useSession';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { VirtualCardList } from '../ui/VirtualCardList';
import { type BallotItem, CandidateRow } from './CandidateRow';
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
  const isShortWindow = useIsShortWindow();
  const [searchText, setSearchText] = useState('');
  const [chosenUser, setChosenUser] = useState<UserSummary>();
  // With the keyboard open, the countdown and the footer would leave no room for search results.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  const isVoter = poll.candidates.some(({ user }) => user.id === userId);
  const votedUser = poll.candidates.find(({ user }) => user.id === poll.ownCandidateId)?.user;
  const selectedUser = chosenUser ?? votedUser;
  const otherCandidates = poll.candidates.filter(({ user }) => user.id !== userId);

  function chooseUser(user: UserSummary): void {
    Keyboard.dismiss();
    setChosenUser(user);
  }

  return (
    <>
      <VirtualCardList
        data={searchCandidates(tournament.teams, otherCandidates, searchText)}
        keyExtractor={({ user }) => user.id}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {!isTyping && <VotingCountdown poll={poll} isCompact={isShortWindow && isVoter && !votedUser} />}
            {!isVoter && <Notice message={t('errors.NOT_MVP_VOTER')} />}
            {poll.candidates.length >= MIN_SEARCHABLE_CANDIDATE_COUNT && (
              <SearchField label={t('mvp.search')} value={searchText} onChange={setSearchText} />
            )}
          </View>
        }
        ListEmptyComponent={<Notice icon="search" message={t('mvp.noMatch')} />}
        renderRow={(item) => (
          <CandidateRow
            {...item}
            isSelected={item.user.id === selectedUser?.id}
            isOwnVote={item.user.id === poll.ownCandidateId}
            onSelect={isVoter ? chooseUser : undefined}
          />
        )}
      />
      {isVoter && !isTyping && (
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

/** Returns the `candidates` whose name or team contains `searchText`, grouped by team. */
function searchCandidates(
  teams: TournamentTeam[],
  candidates: MvpCandidate[],
  searchText: string,
): BallotItem[] {
  const searchKey = foldSearchText(searchText);
  return teams.flatMap((team) =>
    candidates
      .filter(({ teamId }) => teamId === team.id)
      .filter(({ user }) => foldSearchText(`${user.displayName} ${team.name}`).includes(searchKey))
      .map(({ user }, index) => ({ user, headingTeam: index === 0 ? team : null })),
  );
}
