import { type Fixture, isReadyToPlay } from '@cinque/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyUnsentResult, type UnsentResult } from '../../hooks/competition/useUnsentResults';
import { formatDate, toLocalDateTime } from '../../utils/dates';
import { getGroupName, getKnockoutText, getPairingName, getPitchName } from '../../utils/fixtureTexts';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { type FixtureProps, FixtureTeams } from './FixtureTeams';
import { openFixture } from './fixtureNavigation';

interface FixtureRowProps extends FixtureProps {
  /** Shown instead of the stored result. */
  unsentResult?: UnsentResult;
  /** The date that a heading above the row shows; the row shows its own only if that differs. */
  headingDate?: string;
  onEnterResult: (fixture: Fixture) => void;
}

export const FixtureRow = memo(function FixtureRow({ onEnterResult, ...props }: FixtureRowProps): ReactNode {
  const { view, fixture, unsentResult } = props;
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center">
      <Touchable
        className="flex-1 flex-row items-center py-3 pl-3 pr-4"
        onPress={() => openFixture(fixture.id, view.tournament.id)}
      >
        <View className="mr-3 w-[70px] gap-0.5 border-r border-border py-0.5 pl-1">
          <FixtureState {...props} />
        </View>
        <View className="flex-1">
          <FixtureTeams view={view} fixture={applyUnsentResult(fixture, unsentResult)} maxNameLineCount={2} />
        </View>
      </Touchable>
      {view.canManage && isReadyToPlay(fixture) && (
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

function FixtureState({
  view,
  fixture,
  unsentResult,
  headingDate,
}: Omit<FixtureRowProps, 'onEnterResult'>): ReactNode {
  const { t } = useTranslation();
  // A later round refers to a fixture by this code, as in "Winner SF2".
  const code = fixture.stage === 'knockout' ? getKnockoutText('code', fixture) : null;
  const stageName = code ?? getGroupName(view.plan, fixture.groupLabel);

  if (unsentResult) {
    return (
      <Text variant="caption" weight="semibold" color={unsentResult.refusal ? 'danger-text' : 'warning-text'}>
        {t(unsentResult.refusal ? 'results.notSaved' : 'results.waiting')}
      </Text>
    );
  }
  if (fixture.status === 'pending' && fixture.startsAt === null && headingDate !== undefined) {
    return <StateLines title={t('fixtures.noDate')} details={[stageName]} />;
  }
  if (fixture.status !== 'pending' || fixture.startsAt === null) {
    return (
      <StateLines
        title={t(`fixtures.shortStatuses.${fixture.status}`)}
        spokenTitle={t(`fixtures.statuses.${fixture.status}`)}
        details={[stageName]}
      />
    );
  }
  const { date, time } = toLocalDateTime(fixture.startsAt, view.tournament.venue.timeZone);
  return (
    <StateLines
      title={time}
      details={[date === headingDate ? null : formatDate(date, 'd MMM'), getPitchName(fixture), code]}
    />
  );
}

interface StateLinesProps {
  title: string;
  /** Read by screen readers instead of an abbreviated `title`. */
  spokenTitle?: string;
  details: (string | null)[];
}

function StateLines({ title, spokenTitle, details }: StateLinesProps): ReactNode {
  return (
    <>
      <Text
        aria-label={spokenTitle}
        variant="compact"
        weight="semibold"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {detail}
        </Text>
      ))}
    </>
  );
}
