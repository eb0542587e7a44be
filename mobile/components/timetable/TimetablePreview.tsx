import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimetableSummary } from '../../hooks/timetable/useTimetablePreview';
import { useNow } from '../../hooks/useNow';
import {
  formatDateRange,
  formatDuration,
  formatRelativeDate,
  formatTimeZoneNote,
  toLocalDateTime,
} from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

interface TimetablePreviewProps {
  tournament: TournamentDetail;
  summary: TimetableSummary | undefined;
}

export function TimetablePreview({ tournament: { venue }, summary }: TimetablePreviewProps): ReactNode {
  const { t } = useTranslation();

  return (
    // The minimum height keeps the fields below in place while the values are invalid.
    <PitchCard accessible className="min-h-32 justify-center gap-2 px-4 py-3">
      {summary && (
        <View className="flex-row items-center">
          <Endpoint label={t('timetable.starts')} instant={summary.startsAt} timeZone={venue.timeZone} />
          <Icon name="arrow-forward" color="pitch-highlight" />
          <Endpoint label={t('timetable.ends')} instant={summary.endsAt} timeZone={venue.timeZone} />
        </View>
      )}
      <Text variant="meta" color="pitch-text" className="text-center">
        {summary
          ? joinFacts(
              t('timetable.matchCount', { count: summary.matchCount }),
              t('timetable.slotCount', { count: summary.slotCount }),
              formatTimeZoneNote(summary.startsAt, venue),
            )
          : t('timetable.noPreview')}
      </Text>
    </PitchCard>
  );
}

function Endpoint({
  label,
  instant,
  timeZone,
}: {
  label: string;
  instant: Date;
  timeZone: string;
}): ReactNode {
  const now = useNow();
  const { date, time } = toLocalDateTime(instant, timeZone);
  return (
    <View className="flex-1 items-center">
      <Text variant="label" color="pitch-highlight">
        {label}
      </Text>
      <Text variant="headline" color="on-dark" isTabular>
        {time}
      </Text>
      <Text variant="compact" weight="semibold" color="on-dark">
        {formatRelativeDate(date, timeZone, now)}
      </Text>
    </View>
  );
}

interface TimetableWarningsProps {
  tournament: TournamentDetail;
  summary: TimetableSummary;
  onAddBreaks: () => void;
}

export function TimetableWarnings({ tournament, summary, onAddBreaks }: TimetableWarningsProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate, venue } = tournament;
  const restMinutes = summary.restShortfalls.map((shortfall) => shortfall.restMinutes);
  const isOutsideDates =
    toLocalDateTime(summary.startsAt, venue.timeZone).date < startDate ||
    toLocalDateTime(summary.endsAt, venue.timeZone).date > endDate;

  return (
    <>
      {restMinutes.length > 0 && (
        <Notice
          tone="warning"
          message={t('timetable.restShortfall', {
            count: restMinutes.length,
            rest: formatDuration(Math.min(...restMinutes)),
          })}
          action={{ label: t('timetable.addBreaks'), onPress: onAddBreaks }}
        />
      )}
      {isOutsideDates && (
        <Notice
          tone="warning"
          message={t('timetable.outsideDates', { dates: formatDateRange(startDate, endDate) })}
        />
      )}
    </>
  );
}
