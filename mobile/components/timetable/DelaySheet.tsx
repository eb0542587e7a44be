import {
  type Booking,
  delayBookings,
  type DelayFixturesRequest,
  type Fixture,
  MAX_DELAY_MINUTES,
  type TournamentDetail,
} from '@cinque/core';
import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { useDelayFixtures } from '../../hooks/timetable/useTimetable';
import { useAdapters } from '../../hooks/useAdapters';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration, formatTime } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { type LabelledInstant, TimeRangeCard } from './TimeRangeCard';
import { MinutesStepper } from './TimetableSteppers';

const DEFAULT_DELAY = { minutes: 10, scope: 'match_day' } as const;

interface DelayFormProps {
  tournament: TournamentDetail;
  fixtures: Fixture[];
  onClose: () => void;
}

export function DelaySheet({ isOpen, ...formProps }: DelayFormProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('fixtureDelays.title')}
      subtitle={t('fixtureDelays.rowHint')}
    >
      <DelayForm {...formProps} />
    </Sheet>
  );
}

function DelayForm({ tournament, fixtures, onClose }: DelayFormProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const now = useNow();
  const delayFixtures = useDelayFixtures(tournament.id);
  const [request, setRequest] = useState<DelayFixturesRequest>(() => ({
    ...DEFAULT_DELAY,
    idempotencyKey: randomUUID(),
  }));
  const bookings = delayBookings(fixtures, request, now);
  const hasLaterDays =
    delayBookings(fixtures, { ...request, scope: 'all' }, now).length >
    delayBookings(fixtures, { ...request, scope: 'match_day' }, now).length;
  const duration = formatDuration(request.minutes);

  // The server ignores a repeated idempotencyKey, so a different delay needs a new one.
  function changeRequest(changes: Partial<DelayFixturesRequest>): void {
    setRequest({ ...request, ...changes, idempotencyKey: randomUUID() });
  }

  function announceDelay(): void {
    onClose();
    toast.showToast({ text: t('fixtureDelays.delayed', { duration }) });
  }

  return (
    <>
      <SheetBody>
        <DelayPreview bookings={bookings} minutes={request.minutes} timeZone={tournament.venue.timeZone} />
        <Field label={t('fixtureDelays.minutes')}>
          <MinutesStepper
            label={t('fixtureDelays.minutes')}
            minimum={0}
            maximum={MAX_DELAY_MINUTES}
            value={request.minutes}
            onChange={(minutes) => changeRequest({ minutes })}
          />
        </Field>
        {hasLaterDays && (
          <SwitchRow
            label={t('fixtureDelays.onlyMatchDay')}
            description={t('fixtureDelays.onlyMatchDayHint')}
            value={request.scope === 'match_day'}
            onChange={(isOnlyMatchDay) => changeRequest({ scope: isOnlyMatchDay ? 'match_day' : 'all' })}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('fixtureDelays.confirm', { duration })}
          isDisabled={request.minutes === 0 || bookings.length === 0}
          isLoading={delayFixtures.isPending}
          onPress={() => delayFixtures.mutate(request, { onSuccess: announceDelay })}
        />
      </SheetFooter>
    </>
  );
}

interface DelayPreviewProps {
  /** Already delayed by `minutes`. */
  bookings: Booking[];
  minutes: number;
  timeZone: string;
}

function DelayPreview({ bookings, minutes, timeZone }: DelayPreviewProps): ReactNode {
  const { t } = useTranslation();
  const firstBooking = bookings[0];
  const lastBooking = bookings.at(-1);
  if (firstBooking === undefined || lastBooking === undefined) {
    return <Notice message={t('errors.NO_REMAINING_FIXTURES')} />;
  }

  function describeKickOff(label: string, { startsAt }: Booking): LabelledInstant {
    const time = formatTime(subMinutes(startsAt, minutes), timeZone);
    return { label, instant: startsAt, note: t('fixtureDelays.previousTime', { time }) };
  }

  return (
    <TimeRangeCard
      range={{
        start: describeKickOff(t('fixtureDelays.nextMatch'), firstBooking),
        end: describeKickOff(t('fixtureDelays.lastMatch'), lastBooking),
      }}
      timeZone={timeZone}
      caption={t('fixtureDelays.preview', { count: bookings.length })}
    />
  );
}
