import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import type { TimetableSummary } from '../../hooks/timetable/useTimetablePreview';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateRange, formatDuration, formatTimeZoneNote, toLocalDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Notice } from '../ui/Notice';
import { PitchUsageDiagram } from './PitchUsageDiagram';
import { TimeRangeCard } from './TimeRangeCard';

interface TimetablePreviewProps {
  tournament: TournamentDetail;
  summary: TimetableSummary | undefined;
}

export function TimetablePreview({ tournament: { venue }, summary }: TimetablePreviewProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const range = summary && {
    start: { label: t('timetable.starts'), instant: summary.startsAt },
    end: { label: t('timetable.ends'), instant: summary.endsAt },
  };
  const caption = summary
    ? joinFacts(
        t('timetable.matchCount', { count: summary.cells.length }),
        t('timetable.slotCount', { count: summary.slotCount }),
        formatTimeZoneNote(summary.startsAt, venue),
      )
    : t('timetable.noPreview');

  return (
    // The minimum height keeps the fields below in place while summary is undefined.
    <TimeRangeCard
      range={range}
      timeZone={venue.timeZone}
      caption={caption}
      className={isNarrow ? 'min-h-32' : 'min-h-48'}
    >
      {summary && !isNarrow && <PitchUsageDiagram summary={summary} />}
    </TimeRangeCard>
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
