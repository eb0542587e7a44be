import { selectNamedTeamColors, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SlotCrest } from '../competition/SlotCrest';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Crest } from '../ui/Crest';
import { ListRow } from '../ui/ListRow';

const MAX_PREVIEW_COUNT = 100;
const MAX_SHOWN_SPOTS = 16;
const CREST_SIZE = 32;

interface NamedTeamsPreviewProps {
  tournament: TournamentDetail;
  listedNames: string[];
  /** The checked ones among `listedNames`. */
  newNames: string[];
  onToggle: (name: string) => void;
}

/** Shows how the text was split and the crest that each team gets, and lets the user uncheck an entry. */
export function NamedTeamsPreview({
  tournament,
  listedNames,
  newNames,
  onToggle,
}: NamedTeamsPreviewProps): ReactNode {
  const { t } = useTranslation();
  const enteredCount = tournament.teams.length;
  const freeSpotCount = tournament.maxTeams - enteredCount - newNames.length;

  function renderCrest(name: string): ReactNode {
    if (!newNames.includes(name)) {
      return <SlotCrest team={undefined} size={CREST_SIZE} />;
    }
    const colors = selectNamedTeamColors(enteredCount + newNames.indexOf(name));
    return <Crest team={{ ...colors, name, crestKey: null }} size={CREST_SIZE} />;
  }

  return (
    <ListCard role="group" aria-label={t('tournamentTabs.teams')}>
      {listedNames.slice(0, MAX_PREVIEW_COUNT).map((name) => (
        <CheckRow
          key={name}
          title={name}
          leading={renderCrest(name)}
          isChecked={newNames.includes(name)}
          onPress={() => onToggle(name)}
        />
      ))}
      {freeSpotCount > 0 && <FreeSpotsRow spotCount={freeSpotCount} />}
    </ListCard>
  );
}

function FreeSpotsRow({ spotCount }: { spotCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('namedTeams.freeSpots', { count: spotCount })}
      footer={
        <View className="flex-1 flex-row flex-wrap gap-1.5 py-1">
          {Array.from({ length: Math.min(spotCount, MAX_SHOWN_SPOTS) }, (_, index) => (
            <SlotCrest key={index} team={undefined} />
          ))}
        </View>
      }
    />
  );
}
