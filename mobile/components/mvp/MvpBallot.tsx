import {
  foldSearchText,
  type MvpPoll,
  type TournamentDetail,
  type TournamentTeam,
  type UserSummary,
} from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useSession } from '../../hooks/session/useSession';
import { getDisplayName, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { CheckRow } from '../ui/CheckRow';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { VirtualCardList } from '../ui/VirtualCardList';
import { VoteFooter } from './VoteFooter';
import { VotingCountdown } from './VotingCountdown';

const MIN_SEARCHABLE_CANDIDATE_COUNT = 12;

interface MvpBallotProps {
  tournament: TournamentDetail;
  poll: MvpPoll;
  onRefresh: () => Promise<unknown>;
}

interface CandidateRow {
  user: UserSummary;
  team: TournamentTeam;
}

export function MvpBallot({ tournament, poll, onRefresh }: MvpBallotProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const [chosenUser, setChosenUser] = useState<UserSummary>();
  // With the keyboard open, the countdown and the footer would leave no room for search results.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  const isVoter = poll.candidates.some(({ user }) => user.id === userId);
  const votedUser = poll.candidates.find(({ user }) => user.id === poll.ownCandidateId)?.user;
  const selectedUser = chosenUser ?? votedUser;
  const rows = searchCandidates(tournament, poll, searchText).filter(({ user }) => user.id !== userId);

  function chooseUser(user: UserSummary): void {
    Keyboard.dismiss();
    setChosenUser(user);
  }

  return (
    <>
      <VirtualCardList
        data={rows}
        keyExtractor={({ user }) => user.id}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {!isTyping && <VotingCountdown poll={poll} />}
            {!isVoter && <Notice message={t('errors.NOT_MVP_VOTER')} />}
            {poll.candidates.length >= MIN_SEARCHABLE_CANDIDATE_COUNT && (
              <SearchField label={t('mvp.search')} value={searchText} onChange={setSearchText} />
            )}
          </View>
        }
        ListEmptyComponent={<Notice icon="search" message={t('mvp.noMatch')} />}
        renderRow={(item) => (
          <Candidate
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

/** Returns the candidates whose name or team contains `searchText`, grouped by team. */
function searchCandidates(
  { teams }: TournamentDetail,
  { candidates }: MvpPoll,
  searchText: string,
): CandidateRow[] {
  const searchKey = foldSearchText(searchText);
  return teams
    .flatMap((team) =>
      candidates.filter(({ teamId }) => teamId === team.id).map(({ user }) => ({ user, team })),
    )
    .filter(({ user, team }) => foldSearchText(`${user.displayName} ${team.name}`).includes(searchKey));
}

interface CandidateProps extends CandidateRow {
  isSelected: boolean;
  isOwnVote: boolean;
  /** Undefined for a viewer who cannot vote. */
  onSelect: ((user: UserSummary) => void) | undefined;
}

function Candidate({ user, team, isSelected, isOwnVote, onSelect }: CandidateProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = {
    title: getDisplayName(user),
    subtitle: joinFacts(isOwnVote && t('mvp.yourVote'), team.name),
    leading: (
      <View>
        <Avatar user={user} ringColor={isOwnVote ? 'gold' : undefined} />
        <View
          className="absolute -bottom-0.5 -right-1 size-[18px] rounded-md border-2 border-surface"
          style={{ backgroundColor: team.primaryColor }}
        />
      </View>
    ),
  };

  return onSelect ? (
    <CheckRow {...rowProps} role="radio" isChecked={isSelected} onPress={() => onSelect(user)} />
  ) : (
    <ListRow {...rowProps} onPress={() => router.push(`/players/${user.id}`)} />
  );
}
