import { type PlayerProfile, type PlayerResult, SIDES } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, formatRelativeTime } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { getPlayedMatchPath } from '../../utils/playedMatches';
import { joinFacts } from '../../utils/text';
import { FormGuide } from '../standings/FormGuide';
import { Shirt } from '../teams/Shirt';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PlayerCard } from './PlayerCard';

interface PlayerProps {
  player: PlayerProfile;
}

/** The part of a profile that every user sees. */
export const PlayerSections = memo(function PlayerSections({ player }: PlayerProps): ReactNode {
  useRenderOnLanguageChange();
  return (
    <View className="gap-3">
      <PlayerCard player={player} />
      {player.mvpAwards.length > 0 && <AwardsSection player={player} />}
      <FormSection player={player} />
      {player.teams.length > 0 && <TeamsSection player={player} />}
    </View>
  );
});

function AwardsSection({ player: { mvpAwards } }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('players.mvpAwards')} detail={mvpAwards.length}>
      <ListCard>
        {mvpAwards.map(({ tournamentId, tournamentName, endDate }) => (
          <ListRow
            key={tournamentId}
            title={tournamentName}
            subtitle={formatDate(endDate, 'LLLL yyyy')}
            leading={<IconTile icon="trophy" tone="warning" />}
            onPress={() => router.push(`/tournaments/${tournamentId}?tab=mvp`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function FormSection({ player: { recentResults } }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('players.recentForm')}>
      <ListCard>
        {recentResults.map((result) => (
          <ResultRow key={result.matchId} result={result} />
        ))}
        {recentResults.length === 0 && (
          <ListRow title={t('players.noResults')} leading={<IconTile icon="pulse" tone="neutral" />} />
        )}
      </ListCard>
      <Text variant="meta">{t('players.privacyNote')}</Text>
    </Section>
  );
}

/** The score lists the player's side first. */
function ResultRow({ result }: { result: PlayerResult }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [ownSide, otherSide] = result.side === 'B' ? (['B', 'A'] as const) : SIDES;
  const opponentName = result[`team${otherSide}Name`];
  const penalties = {
    penaltiesA: result[`penalties${ownSide}`],
    penaltiesB: result[`penalties${otherSide}`],
  };

  return (
    <ListRow
      title={opponentName === null ? getMatchTitle(result) : t('players.against', { team: opponentName })}
      subtitle={joinFacts(
        formatRelativeTime(result.finishedAt, now),
        result.penaltiesA !== null && t('fixtures.onPenalties', penalties),
        result.matchType === 'fixture' && result.title,
      )}
      trailing={
        <>
          <Text isTabular weight="bold">{`${result[`score${ownSide}`]}–${result[`score${otherSide}`]}`}</Text>
          {result.outcome !== null && <FormGuide form={[result.outcome]} />}
        </>
      }
      onPress={() => router.push(getPlayedMatchPath(result))}
    />
  );
}

function TeamsSection({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('players.teams')} detail={player.teams.length}>
      <ListCard>
        {player.teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={joinFacts(
              team.captainId === player.id && t('teams.captain'),
              t(`teamRoles.${team.role}`),
            )}
            leading={<Crest team={team} />}
            trailing={<Shirt kit={team} shirtNumber={team.shirtNumber} />}
            onPress={() => router.push(`/teams/${team.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
