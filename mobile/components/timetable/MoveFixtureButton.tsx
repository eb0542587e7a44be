import {
  type Booking,
  findFixtureClashes,
  type Fixture,
  type FixtureClash,
  type MoveFixtureRequest,
} from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useMoveFixture } from '../../hooks/timetable/useTimetable';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, toInstant, toLocalDateTime } from '../../utils/dates';
import { getFixtureName, getPairingName } from '../../utils/fixtureTexts';
import type { FixtureProps } from '../competition/FixtureTeams';
import { ResultCard } from '../competition/ResultCard';
import { Button } from '../ui/Button';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { getInitialBooking } from './timetableDefaults';
import { MatchLengthStepper, PitchStepper } from './TimetableSteppers';

const MAX_NAMED_CLASH_COUNT = 2;

export function MoveFixtureButton({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isNarrow = useIsNarrow();

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t(fixture.startsAt === null ? 'fixtureMoves.set' : 'fixtureMoves.move')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} isFullHeight={isNarrow} title={t('fixtureMoves.title')}>
        <MoveForm view={view} fixture={fixture} onClose={sheet.close} />
      </Sheet>
    </>
  );
}

/**
 * The steppers must not move when the clash notice changes height. A sheet grows upwards, so the notice
 * is above them; a narrow phone has no room for that, and shows it below them in a full-height sheet.
 */
function MoveForm({ view, fixture, onClose }: FixtureProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const fixtures = useSchedule(view.tournament.id).data?.fixtures ?? [];
  const moveFixture = useMoveFixture(fixture.id);
  const [booking, setBooking] = useState(() =>
    getInitialBooking({ tournament: view.tournament, fixtures }, fixture, now),
  );
  const clashes = findFixtureClashes(fixtures, fixture, booking);
  const hasClash = clashes.length > 0;
  const isPostponing = moveFixture.isPending && moveFixture.variables?.booking === null;

  function submitMove(request: MoveFixtureRequest): void {
    moveFixture.mutate(request, {
      onSuccess() {
        onClose();
        toast.showToast({ text: t(request.booking ? 'fixtureMoves.moved' : 'fixtureMoves.postponed') });
      },
    });
  }

  return (
    <>
      <SheetBody>
        {!isNarrow && (
          <>
            <ResultCard view={view} fixture={fixture} caption={getFixtureName(view.plan, fixture)} />
            <ClashNotice view={view} clashes={clashes} />
          </>
        )}
        <BookingFields booking={booking} timeZone={view.tournament.venue.timeZone} onChange={setBooking} />
        {isNarrow && <ClashNotice view={view} clashes={clashes} />}
        {fixture.startsAt !== null && (
          <Button
            variant="secondary"
            label={t('fixtureMoves.postpone')}
            isLoading={isPostponing}
            onPress={() => submitMove({ booking: null, isClashAccepted: false })}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          variant={hasClash ? 'danger' : 'primary'}
          label={t(hasClash ? 'fixtureMoves.confirmClash' : 'fixtureMoves.confirm')}
          isLoading={moveFixture.isPending && !isPostponing}
          onPress={() => submitMove({ booking, isClashAccepted: hasClash })}
        />
      </SheetFooter>
    </>
  );
}

interface BookingFieldsProps {
  booking: Booking;
  timeZone: string;
  onChange: (booking: Booking) => void;
}

function BookingFields({ booking, timeZone, onChange }: BookingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const start = toLocalDateTime(booking.startsAt, timeZone);

  function changeStart(changes: Partial<typeof start>): void {
    onChange({ ...booking, startsAt: toInstant({ ...start, ...changes }, timeZone) });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <Field label={t('timetable.date')} className="flex-1">
          <DateField
            label={t('timetable.date')}
            value={start.date}
            onChange={(date) => changeStart({ date })}
          />
        </Field>
        <Field label={t('fixtureMoves.kickOff')} className="flex-1">
          <TimeField
            label={t('fixtureMoves.kickOff')}
            value={start.time}
            onChange={(time) => changeStart({ time })}
          />
        </Field>
      </View>
      <View className="flex-row items-end gap-3">
        <Field label={t('fixtureMoves.pitch')} className="flex-1">
          <PitchStepper
            label={t('fixtureMoves.pitch')}
            value={booking.pitchNumber}
            onChange={(pitchNumber) => onChange({ ...booking, pitchNumber })}
          />
        </Field>
        <Field label={t('timetable.matchLength')} className="flex-1">
          <MatchLengthStepper
            label={t('timetable.matchLength')}
            value={booking.durationMinutes}
            onChange={(durationMinutes) => onChange({ ...booking, durationMinutes })}
          />
        </Field>
      </View>
    </>
  );
}

function ClashNotice({
  view,
  clashes,
}: {
  view: CompetitionView;
  clashes: FixtureClash<Fixture>[];
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (clashes.length === 0) {
    return <Notice tone="success" message={t('fixtureMoves.noClash')} />;
  }

  const lines = clashes.slice(0, MAX_NAMED_CLASH_COUNT).map(({ kind, fixture }) =>
    t(`fixtureMoves.clashes.${kind}`, {
      match: getPairingName(view, fixture),
      time: fixture.startsAt && formatDateTime(fixture.startsAt, view.tournament.venue.timeZone, now),
    }),
  );
  if (clashes.length > lines.length) {
    lines.push(t('fixtureMoves.moreClashes', { count: clashes.length - lines.length }));
  }
  return <Notice tone="warning" message={lines.join('\n')} />;
}
