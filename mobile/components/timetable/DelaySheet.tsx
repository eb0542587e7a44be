import {
  delayBookings,
  type DelayFixturesRequest,
  type Fixture,
  MAX_DELAY_MINUTES,
  type TournamentDetail,
} from '@cinque/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelayFixtures } from '../../hooks/timetable/useTimetable';
import { useAdapters } from '../../hooks/useAdapters';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { TimeRangeCard } from './TimeRangeCard';
import { MinutesStepper } from './TimetableSteppers';

const DEFAULT_DELAY_MINUTES = 10;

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
  const [idempotencyKey] = useState(() => randomUUID());
  const [minutes, setMinutes] = useState(DEFAULT_DELAY_MINUTES);
  const [isOnlyMatchDay, setIsOnlyMatchDay] = useState(true);

  const allBookings = delayBookings(fixtures, { minutes, scope: 'all' }, now);
  const dayBookings = delayBookings(fixtures, { minutes, scope: 'match_day' }, now);
  const duration = formatDuration(minutes);

  function submitDelay(): void {
    const request: DelayFixturesRequest = {
      idempotencyKey,
      minutes,
      scope: isOnlyMatchDay ? 'match_day' : 'all',
    };
    delayFixtures.mutate(request, {
      onSuccess() {
        onClose();
        toast.showToast({ text: t('fixtureDelays.delayed', { duration }) });
      },
    });
  }

  return (
    <>
      <SheetBody>
        <Field label={t('fixtureDelays.minutes')}>
          <MinutesStepper
            label={t('fixtureDelays.minutes')}
            minimum={0}
            maximum={MAX_DELAY_MINUTES}
            value={minutes}
            onChange={setMinutes}
          />
        </Field>
        {allBookings.length > dayBookings.length && (
          <SwitchRow
            label={t('fixtureDelays.onlyMatchDay')}
            description={t('fixtureDelays.onlyMatchDayHint')}
            value={isOnlyMatchDay}
            onChange={setIsOnlyMatchDay}
          />
        )}
        <DelayPreview
          bookings={isOnlyMatchDay ? dayBookings : allBookings}
          timeZone={tournament.venue.timeZone}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('fixtureDelays.confirm', { duration })}
          isDisabled={minutes === 0 || allBookings.length === 0}
          isLoading={delayFixtures.isPending}
          onPress={submitDelay}
        />
      </SheetFooter>
    </>
  );
}

function DelayPreview({
  bookings,
  timeZone,
}: {
  bookings: { startsAt: string }[];
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const firstBooking = bookings[0];
  const lastBooking = bookings.at(-1);
  if (firstBooking === undefined || lastBooking === undefined) {
    return <Notice message={t('errors.NO_REMAINING_FIXTURES')} />;
  }

  return (
    <TimeRangeCard
      range={{
        start: { label: t('fixtureDelays.nextMatch'), instant: firstBooking.startsAt },
        end: { label: t('fixtureDelays.lastMatch'), instant: lastBooking.startsAt },
      }}
      timeZone={timeZone}
      caption={t('fixtureDelays.preview', { count: bookings.length })}
    />
  );
}
