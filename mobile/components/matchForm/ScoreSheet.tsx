import {
  type MatchParticipant,
  matchScoreSchema,
  MAX_MATCH_SCORE,
  SIDES,
  SPORT_DEFINITIONS,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSaveMatchScore } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { playSuccessHaptic } from '../../utils/haptics';
import { toggleItem } from '../../utils/selection';
import type { MatchSheetProps } from '../matches/matchProps';
import { ParticipantCheckRow } from '../matches/ParticipantCheckRow';
import { SideShirt } from '../matches/SideShirt';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { DraftNotice } from '../ui/DraftNotice';
import { type ControlProps, FormField } from '../ui/Field';
import { ScoreStepper } from '../ui/ScoreStepper';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ScoreSheet(props: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { scoreUnit } = SPORT_DEFINITIONS[props.match.sport];
  return (
    <Sheet {...props} title={t('matchScore.title')} subtitle={t(`matchScore.units.${scoreUnit}`)}>
      <ScoreForm {...props} />
    </Sheet>
  );
}

function ScoreForm({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveScore = useSaveMatchScore(match.id);
  const form = useDraftForm({
    draftKey: `match-score:${match.id}`,
    schema: matchScoreSchema,
    defaultValues: {
      scoreA: match.scoreA ?? 0,
      scoreB: match.scoreB ?? 0,
      noShowIds: match.participants.filter(({ isNoShow }) => isNoShow).map(({ id }) => id),
    },
  });

  function closeForm(): void {
    playSuccessHaptic();
    onClose();
  }

  function submitScore(): void {
    form.submitForm((score) => {
      // A restored draft can name a participant who was removed since.
      const noShowIds = match.participants.map(({ id }) => id).filter((id) => score.noShowIds.includes(id));
      saveScore.mutate({ ...score, noShowIds }, { form, onSuccess: closeForm });
    });
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <View className="flex-row">
          {SIDES.map((side) => (
            <FormField
              key={side}
              control={form.control}
              name={`score${side}`}
              label={t(`matches.sides.${side}`)}
              isLabelHidden
              className="flex-1"
            >
              {(field) => (
                <ScoreStepper {...field} maximum={MAX_MATCH_SCORE} emblem={<SideShirt side={side} />} />
              )}
            </FormField>
          ))}
        </View>
        <FormField control={form.control} name="noShowIds" label={t('matchScore.attendance')}>
          {(field) => <AttendanceList {...field} participants={match.participants} />}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button
          label={match.status === 'finished' ? t('common.save') : t('matchScore.finish')}
          isLoading={saveScore.isPending}
          onPress={submitScore}
        />
      </SheetFooter>
    </>
  );
}

function AttendanceList({
  value: noShowIds,
  onChange,
  participants,
}: ControlProps<string[]> & { participants: MatchParticipant[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="meta">{t('matchScore.attendanceHint')}</Text>
      <ListCard>
        {participants.map((participant) => {
          const isNoShow = noShowIds.includes(participant.id);
          return (
            <ParticipantCheckRow
              key={participant.id}
              participant={participant}
              detail={isNoShow ? t('matchPlayers.noShow') : t(`matches.sides.${participant.side}`)}
              isChecked={!isNoShow}
              onPress={() => onChange(toggleItem(noShowIds, participant.id))}
            />
          );
        })}
      </ListCard>
    </>
  );
}
