import { type Fixture, isReadyToPlay } from '@cinque/core';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { applyUnsentResult, type UnsentResult } from '../../hooks/competition/useUnsentResults';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { formatDate, toLocalDateTime } from '../../utils/dates';
import {
  getGroupName,
  getKnockoutText,
  getPairingName,
  getPitchName,
  getRoundName,
} from '../../utils/fixtureTexts';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { type FixtureProps, FixtureTeams } from './FixtureTeams';
import { openFixture } from './fixtureNavigation';

/** At the default text size. */
const STATE_COLUMN_WIDTH = 68;

interface FixtureStateProps extends FixtureProps {
  /** Shown instead of the stored result. */
  unsentResult?: UnsentResult;
  /** The date that a heading above the row shows; the row shows its own only if that differs. */
  headingDate?: string;
  /** Names the round instead of the group, for a list without round headings. */
  showsRound?: boolean;
}

interface FixtureRowProps extends FixtureStateProps {
  /** Gives an organizer a button for the result. */
  onEnterResult?: (fixture: Fixture) => void;
}

/** The state of a fixture beside its teams, or above them where the names need the width. */
export const FixtureRow = memo(function FixtureRow({ onEnterResult, ...props }: FixtureRowProps): ReactNode {
  const { view, fixture, unsentResult } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();

  return (
    <View className="flex-row items-center">
      <Touchable
        className={clsx('flex-1 px-4 py-3', isNarrow ? 'gap-2' : 'flex-row items-center gap-3')}
        onPress={() => openFixture(fixture.id, view.tournament.id)}
      >
        <View
          className={
            isNarrow ? 'flex-row flex-wrap items-baseline gap-x-3' : 'gap-0.5 border-r border-border'
          }
          style={isNarrow ? undefined : { width: STATE_COLUMN_WIDTH * fontScale }}
        >
          <FixtureState {...props} />
        </View>
        <View className={clsx(!isNarrow && 'flex-1')}>
          <FixtureTeams view={view} fixture={applyUnsentResult(fixture, unsentResult)} />
        </View>
      </Touchable>
      {onEnterResult && view.canManage && isReadyToPlay(fixture) && (
        <View className="-ml-3 pr-1.5">
          <IconButton
            icon="create-outline"
            color="primary-text"
            label={t('results.enterFor', { pairing: getPairingName(view, fixture) })}
            onPress={() => onEnterResult(fixture)}
          />
        </View>
      )}
    </View>
  );
});

function FixtureState(props: FixtureStateProps): ReactNode {
  const { t } = useTranslation();
  const { fixture, unsentResult } = props;
  if (unsentResult) {
    return (
      <Text variant="caption" weight="semibold" color={unsentResult.refusal ? 'danger-text' : 'warning-text'}>
        {t(unsentResult.refusal ? 'results.notSaved' : 'results.waiting')}
      </Text>
    );
  }

  const { title, spokenTitle, details } = describeState(props);
  return (
    <>
      <Text aria-label={spokenTitle} variant="compact" weight="semibold" isTabular>
        {title}
      </Text>
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
      {/* A later round refers to a fixture by this code, as in "Winner SF2". */}
      {fixture.stage === 'knockout' && (
        <Text aria-label={getKnockoutText('fixture', fixture)} variant="caption">
          {getKnockoutText('code', fixture)}
        </Text>
      )}
      {fixture.stage === 'third_place' && <Text variant="caption">{t('fixtures.shortThirdPlace')}</Text>}
    </>
  );
}

interface StateTexts {
  title: string;
  /** Read by screen readers instead of an abbreviated `title`. */
  spokenTitle?: string;
  details: (string | null)[];
}

function describeState({ view, fixture, headingDate, showsRound }: FixtureStateProps): StateTexts {
  const { status, startsAt } = fixture;
  if (status === 'pending' && startsAt !== null) {
    const { date, time } = toLocalDateTime(startsAt, view.tournament.venue.timeZone);
    return {
      title: time,
      details: [date === headingDate ? null : formatDate(date, 'd MMM'), getPitchName(fixture)],
    };
  }

  const details = [
    showsRound && fixture.stage === 'group'
      ? getRoundName(fixture)
      : getGroupName(view.plan, fixture.groupLabel),
  ];
  if (status === 'pending' && headingDate !== undefined) {
    return { title: i18n.t('fixtures.noDate'), details };
  }
  return {
    title: i18n.t(`fixtures.shortStatuses.${status}`),
    spokenTitle: i18n.t(`fixtures.statuses.${status}`),
    details,
  };
}
