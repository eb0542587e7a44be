import { foldSearchText, type InvitationCandidate } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { VirtualCardList } from '../ui/VirtualCardList';
import { CandidateRow } from './CandidateRow';

interface CandidatePickerProps {
  candidates: InvitationCandidate[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function CandidatePicker({ candidates, selectedIds, onChange }: CandidatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const results = searchCandidates(candidates, searchText);
  const availableResults = results.filter(({ status }) => status === 'available');

  return (
    <>
      <View className="px-4 py-2">
        <SearchField label={t('invitations.search')} value={searchText} onChange={setSearchText} />
      </View>
      <VirtualCardList
        data={[...availableResults, ...results.filter(({ status }) => status !== 'available')]}
        keyExtractor={({ user }) => user.id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        ListHeaderComponent={
          searchText === '' && availableResults.length > 1 ? (
            <GroupChips candidates={availableResults} selectedIds={selectedIds} onChange={onChange} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('invitations.noResults')}
            message={t('invitations.noResultsMessage')}
          />
        }
        renderRow={(item) => (
          <CandidateRow
            candidate={item}
            isSelected={selectedIds.includes(item.user.id)}
            onPress={() => onChange(toggleIds(selectedIds, [item.user.id]))}
          />
        )}
      />
    </>
  );
}

/** Selects everyone, or a whole team, in one press. */
function GroupChips({ candidates, selectedIds, onChange }: CandidatePickerProps): ReactNode {
  const { t } = useTranslation();
  const groups = new Map([
    ['everyone', { name: t('invitations.everyone'), userIds: candidates.map(({ user }) => user.id) }],
  ]);
  for (const { user, sharedTeams } of candidates) {
    for (const { id, name } of sharedTeams) {
      groups.set(id, { name, userIds: [...(groups.get(id)?.userIds ?? []), user.id] });
    }
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4 pb-2"
    >
      {[...groups].map(([key, { name, userIds }]) => {
        const isSelected = includesAll(selectedIds, userIds);
        return (
          <Chip
            key={key}
            role="checkbox"
            icon={isSelected ? 'checkmark' : 'add'}
            label={name}
            isSelected={isSelected}
            onPress={() => onChange(toggleIds(selectedIds, userIds))}
          />
        );
      })}
    </ScrollView>
  );
}

function searchCandidates(candidates: InvitationCandidate[], searchText: string): InvitationCandidate[] {
  const words = foldSearchText(searchText).split(' ');
  return candidates.filter(({ user, sharedTeams }) => {
    const names = foldSearchText([user.displayName, ...sharedTeams.map((team) => team.name)].join(' '));
    return words.every((word) => names.includes(word));
  });
}

/** Adds `userIds` to the selection, or removes them if it includes them all. */
function toggleIds(selectedIds: string[], userIds: string[]): string[] {
  const otherIds = selectedIds.filter((id) => !userIds.includes(id));
  return includesAll(selectedIds, userIds) ? otherIds : [...otherIds, ...userIds];
}

function includesAll(selectedIds: string[], userIds: string[]): boolean {
  return userIds.every((id) => selectedIds.includes(id));
}
