import {
  doScorersExceedScore,
  type Fixture,
  type FixtureScorer,
  lacksPenaltyWinner,
  MAX_FIXTURE_SCORE,
  MAX_PENALTY_SCORE,
  needsPenalties,
  type ResultEntry,
  SIDES,
  toFixtureResult,
} from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { type Score, useResultForm } from '../../hooks/competition/useResultForm';
import { useSaveResult } from '../../hooks/competition/useSaveResult';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useScorerCandidates } from '../../hooks/scorers/useScorerCandidates';
import { useScorerDraft } from '../../hooks/scorers/useScorerDraft';
import { useTranslation } from '../../hooks/useTranslation';
import { getFixtureName, getPitchName, getSlotName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { ScorersField } from '../scorers/ScorersField';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { ScoreStepper } from '../ui/ScoreStepper';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import type { FixtureProps } from './FixtureTeams';
import { KnockoutOutcome } from './KnockoutOutcome';
import { SlotCrest } from './SlotCrest';
import { UnplayedOutcomes } from './UnplayedOutcomes';

const DISABLED_STYLE = { opacity: 0.35, pointerEvents: 'none' } as const;

interface ResultSheetProps extends FixtureProps {
  onClose: () => void;
}

/** Mount it to open it. `fixture` is the record as it was when the organizer chose it. */
export function ResultSheet(props: ResultSheetProps): ReactNode {
  const { view, fixture, onClose } = props;
  const { t } = useTranslation();
  const scorerCandidates = useScorerCandidates(view.tournament, fixture);
  return (
    <Sheet
      isOpen
      title={t(fixture.status === 'pending' ? 'results.enter' : 'results.correct')}
      subtitle={joinFacts(getFixtureName(view.plan, fixture), getPitchName(fixture))}
      onClose={onClose}
    >
      <ResultForm {...props} scorerCandidates={scorerCandidates} />
    </Sheet>
  );
}

type ResultFormProps = ResultSheetProps & { scorerCandidates: FixtureScorer[] | undefined };

function ResultForm({ onClose, scorerCandidates, ...props }: ResultFormProps): ReactNode {
  const { view, fixture } = props;
  const { t } = useTranslation();
  const saveResult = useSaveResult(view.tournament.id, fixture);
  const unsentRequest = useUnsentResults().get(fixture.id)?.payload.request;
  const form = useResultForm(fixture, unsentRequest);
  const { control } = form;
  const { value: score, onChange: setScore } = useController({ control, name: 'score' }).field;
  const { value: penalties, onChange: setPenalties } = useController({ control, name: 'penalties' }).field;
  const [isUnplayed, setIsUnplayed] = useState(false);
  const entry = buildPlayedEntry(fixture, score, penalties);
  const editedFixture = { ...fixture, ...toFixtureResult(entry) };
  const scorerDraft = useScorerDraft(scorerCandidates, control);
  const hasExcessGoals = doScorersExceedScore(editedFixture, scorerDraft.entries);

  function saveAndClose(result: ResultEntry): void {
    saveResult(result, result.status === 'played' ? scorerDraft.editedEntries : undefined);
    form.discardDraft();
    onClose();
  }

  if (isUnplayed) {
    const hasResult = (unsentRequest?.result ?? fixture).status !== 'pending';
    return (
      <UnplayedOutcomes
        {...props}
        hasResult={hasResult}
        onSave={saveAndClose}
        onBack={() => setIsUnplayed(false)}
      />
    );
  }
  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <ScoreFields {...props} value={score} onChange={setScore} />
        {fixture.stage !== 'group' && (
          <PenaltyFields
            isEnabled={needsPenalties(editedFixture)}
            {...props}
            value={penalties}
            onChange={setPenalties}
          />
        )}
        {fixture.stage !== 'group' && <KnockoutOutcome view={view} fixture={editedFixture} />}
        <ScorersField view={view} fixture={editedFixture} draft={scorerDraft} />
      </SheetBody>
      <SheetFooter>
        {hasExcessGoals && <Notice tone="danger" message={t('errors.SCORERS_EXCEED_SCORE')} />}
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            className="max-w-[45%]"
            label={t('results.notPlayed')}
            onPress={() => setIsUnplayed(true)}
          />
          <Button
            className="flex-1"
            label={t('results.save')}
            isDisabled={hasExcessGoals || lacksPenaltyWinner(editedFixture)}
            onPress={() => saveAndClose(entry)}
          />
        </View>
      </SheetFooter>
    </>
  );
}

/** Drops `penalties` unless the score calls for them. */
function buildPlayedEntry({ stage }: Fixture, score: Score, penalties: Score): ResultEntry {
  const entry = {
    status: 'played',
    scoreA: score.A,
    scoreB: score.B,
    penaltiesA: null,
    penaltiesB: null,
  } as const;
  return needsPenalties({ ...entry, stage })
    ? { ...entry, penaltiesA: penalties.A, penaltiesB: penalties.B }
    : entry;
}

interface ScoreFieldsProps extends FixtureProps {
  value: Score;
  onChange: (score: Score) => void;
}

function ScoreFields({ view, fixture, value, onChange }: ScoreFieldsProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      {SIDES.map((side) => (
        <View key={side} className="flex-1">
          <ScoreStepper
            label={getSlotName(view, fixture, side)}
            emblem={<SlotCrest team={view.teams.get(fixture[`team${side}Id`])} size={52} />}
            maximum={MAX_FIXTURE_SCORE}
            value={value[side]}
            onChange={(sideScore) => onChange({ ...value, [side]: sideScore })}
          />
        </View>
      ))}
    </View>
  );
}

/** It keeps its height while disabled, because a resized sheet would move the score's buttons between two taps. */
function PenaltyFields({
  view,
  fixture,
  value,
  onChange,
  isEnabled,
}: ScoreFieldsProps & { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden={!isEnabled} style={isEnabled ? undefined : DISABLED_STYLE}>
      <Field label={t('results.penalties')}>
        <View className="flex-row gap-3">
          {SIDES.map((side) => (
            <View key={side} className="flex-1">
              <Stepper
                label={t('results.penaltiesOf', { team: getSlotName(view, fixture, side) })}
                minimum={0}
                maximum={MAX_PENALTY_SCORE}
                value={isEnabled ? value[side] : 0}
                onChange={(sideScore) => onChange({ ...value, [side]: sideScore })}
              />
            </View>
          ))}
        </View>
      </Field>
    </View>
  );
}
