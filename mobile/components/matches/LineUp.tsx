import type { MatchParticipant, MatchSide, Sport } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { LayoutAnimationConfig, LinearTransition, ZoomIn } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { useJoinMatch } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useSession } from '../../hooks/session/useSession';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { layOutLineUp } from '../../utils/lineUpLayout';
import { formatInviteSummary, getParticipantName } from '../../utils/matchTexts';
import { InviteSheet } from '../invitations/InviteSheet';
import { CourtLines } from '../ui/CourtLines';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { MatchProps } from './matchProps';
import { ParticipantAvatar } from './ParticipantAvatar';
import { SIDE_COLORS } from './SideShirt';

/** The page margins and the card's border. */
const HORIZONTAL_INSETS = 34;
const COURT_MARGIN = 7;
const SPOT_CLASS_NAME = 'items-center gap-0.5 pt-1';

/** Both sides on the pitch. An open spot joins its side, or opens the Invite sheet for a user who is already in. */
export function LineUp({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { isActive, isMember } = useMatchViewer(match);
  const joinMatch = useJoinMatch(match.id);
  const inviteSheet = useDisclosure();

  const participants = match.participants.filter(({ isNoShow }) => !isNoShow);
  const { spots, ...pitch } = layOutLineUp(
    { sport: match.sport, participants, capacity: isActive ? match.capacity : participants.length },
    useWindowDimensions().width - HORIZONTAL_INSETS,
  );

  function fillSpot(side: MatchSide): void {
    if (isMember) {
      inviteSheet.open();
    } else {
      joinMatch.mutate({ side });
    }
  }

  return (
    <PitchCard role="group" aria-label={t('matches.lineUp')}>
      <Court sport={match.sport} {...pitch} />
      <LayoutAnimationConfig skipEntering>
        {spots.map(({ key, side, participant, ...frame }) => (
          <Animated.View
            key={key}
            entering={ZoomIn}
            layout={LinearTransition}
            style={{ position: 'absolute', ...frame }}
          >
            {participant ? (
              <TakenSpot participant={participant} />
            ) : (
              <OpenSpot
                label={t(isMember ? 'matches.inviteToSpot' : 'matches.takeSpot', {
                  side: t(`matches.sides.${side}`),
                })}
                onPress={() => fillSpot(side)}
              />
            )}
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      <InviteSheet
        {...inviteSheet.props}
        targetType="match"
        targetId={match.id}
        invite={match.invite}
        summary={formatInviteSummary(match)}
      />
    </PitchCard>
  );
}

function Court({
  sport,
  width,
  height,
  isPortrait,
}: {
  sport: Sport;
  width: number;
  height: number;
  isPortrait: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const [length, breadth] = isPortrait ? [height, width] : [width, height];
  const rotation = isPortrait ? `translate(${width} 0) rotate(90) ` : '';

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <G transform={`${rotation}translate(${COURT_MARGIN} ${COURT_MARGIN})`}>
          <CourtLines
            sport={sport}
            width={length - 2 * COURT_MARGIN}
            height={breadth - 2 * COURT_MARGIN}
            color={colors['on-dark']}
            opacity={0.25}
          />
        </G>
      </Svg>
    </View>
  );
}

function TakenSpot({ participant }: { participant: MatchParticipant }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { user, side } = participant;
  const name = getParticipantName(participant);
  const label = `${name}, ${t(`matches.sides.${side}`)}`;
  const avatar = <ParticipantAvatar participant={participant} size={36} ringColor={SIDE_COLORS[side]} />;

  if (user === null) {
    return (
      <View accessible role="img" aria-label={label} className={SPOT_CLASS_NAME}>
        {avatar}
        <SpotName name={name} />
      </View>
    );
  }
  const [firstName = name] = name.split(' ');
  return (
    <Touchable
      aria-label={label}
      className={SPOT_CLASS_NAME}
      onPress={() => router.push(`/players/${user.id}`)}
    >
      {avatar}
      <SpotName name={user.id === userId ? t('matches.ownSpot') : firstName} />
    </Touchable>
  );
}

function OpenSpot({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={label} className={SPOT_CLASS_NAME} onPress={onPress}>
      <View className="size-9 items-center justify-center rounded-full border border-dashed border-on-dark/80 bg-pitch-end/50">
        <Icon name="add" size={18} color="on-dark" />
      </View>
      <SpotName name={t('matches.openSpot')} />
    </Touchable>
  );
}

/** The size is fixed because spots are; the list of players has the full names and follows the text size setting. */
function SpotName({ name }: { name: string }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="on-dark" numberOfLines={1} allowFontScaling={false}>
      {name}
    </Text>
  );
}
