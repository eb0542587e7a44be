import { delayBookings, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSchedule } from '../../hooks/competition/useSchedule';
import { useSavedTimetable } from '../../hooks/timetable/useTimetable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { ListRow } from '../ui/ListRow';
import { DelaySheet } from './DelaySheet';

export function TimetableRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const settings = useSavedTimetable(tournament.id).data?.settings;
  const summary =
    settings &&
    joinFacts(
      t('timetable.pitchCount', { count: settings.pitchCount }),
      t('timetable.matchMinutes', { minutes: settings.matchMinutes }),
    );

  return (
    <ListRow
      title={t('timetable.title')}
      subtitle={summary ?? t('timetable.notSet')}
      icon="calendar-outline"
      onPress={() => router.push(`/tournaments/${tournament.id}/timetable`)}
    />
  );
}

export function DelayRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const fixtures = useSchedule(tournament.id).data?.fixtures ?? [];
  const hasRemainingFixtures =
    delayBookings(fixtures, { minutes: 0, scope: 'match_day' }, useNow()).length > 0;

  return (
    <>
      <ListRow
        title={t('fixtureDelays.title')}
        subtitle={t(hasRemainingFixtures ? 'fixtureDelays.rowHint' : 'errors.NO_REMAINING_FIXTURES')}
        icon="timer-outline"
        trailing={hasRemainingFixtures ? undefined : null}
        isDisabled={!hasRemainingFixtures}
        onPress={sheet.open}
      />
      <DelaySheet {...sheet.props} tournament={tournament} fixtures={fixtures} />
    </>
  );
}
