import type { Home } from '@cinque/core';
import clsx from 'clsx';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHome } from '../../hooks/home/useHome';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DAY_COUNT = 7;

/** The next seven days on a `PitchCard`, with a ball on each day on which the user plays. */
export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const home = useHome().data;
  const timeZone = getPhoneTimeZone();
  const dates = Array.from(
    { length: DAY_COUNT },
    (_, index) => toLocalDateTime(addDays(now, index), timeZone).date,
  );
  const kickOffDates = home ? listKickOffDates(home, timeZone) : [];
  const matchDates = dates.filter((date) => kickOffDates.includes(date));

  return (
    <View
      accessible
      role="img"
      aria-hidden={matchDates.length === 0}
      aria-label={t('calendar.matchDays', {
        days: matchDates.map((date) => formatDate(date, 'EEEE d')).join(', '),
      })}
      className="flex-row gap-1"
    >
      {dates.map((date) => (
        <DayCell key={date} date={date} hasMatch={matchDates.includes(date)} />
      ))}
    </View>
  );
}

function listKickOffDates({ upcomingMatches, upcomingFixtures }: Home, timeZone: string): string[] {
  const confirmedMatches = upcomingMatches.filter(
    ({ status, waitlistPosition }) => status !== 'cancelled' && waitlistPosition === null,
  );
  return [...confirmedMatches, ...upcomingFixtures].flatMap(({ startsAt }) =>
    startsAt === null ? [] : toLocalDateTime(startsAt, timeZone).date,
  );
}

function DayCell({ date, hasMatch }: { date: string; hasMatch: boolean }): ReactNode {
  const color = hasMatch ? 'on-bright' : 'pitch-text';
  return (
    <View
      className={clsx(
        'flex-1 items-center rounded-control py-2',
        hasMatch ? 'bg-pitch-highlight' : 'bg-overlay/25',
      )}
    >
      <Text variant="caption" weight="semibold" color={color}>
        {formatDate(date, 'EEEEE')}
      </Text>
      <Text isTabular weight="bold" color={color}>
        {formatDate(date, 'd')}
      </Text>
      <View className="h-[18px] justify-end">
        {hasMatch && <Icon name="football" size={14} color={color} />}
      </View>
    </View>
  );
}
