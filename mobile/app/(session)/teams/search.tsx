import { MAX_NAME_LENGTH, normalizeSingleLineText } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TeamSearchResults } from '../../../components/teams/TeamSearchResults';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTranslation } from '../../../hooks/useTranslation';

export default function TeamSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const name = useDebouncedValue(normalizeSingleLineText(text));

  return (
    <Screen
      title={t('teams.find')}
      subheader={
        <View className="px-4 pb-3">
          <SearchField
            autoFocus
            label={t('teams.name')}
            value={text}
            maxLength={MAX_NAME_LENGTH}
            onChange={setText}
          />
        </View>
      }
    >
      {name === '' ? (
        <View className="p-4">
          <EmptyState icon="shirt-outline" title={t('teams.searchTitle')} message={t('teams.searchHint')} />
        </View>
      ) : (
        <TeamSearchResults name={name} />
      )}
    </Screen>
  );
}
