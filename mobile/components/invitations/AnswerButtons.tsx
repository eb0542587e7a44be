import { getWaitlistPosition, type MatchDetail, type MatchFacts } from '@cinque/core';
import type { ReactNode } from 'react';

import { HOME_QUERY_KEY } from '../../hooks/home/useHome';
import { useJoinWaitlist, useLeaveMatch } from '../../hooks/matches/useMatchMutations';
import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';

/** Out and In, for a row. In takes a spot, or an entry in the waiting list if the match is full by then. */
export function AnswerButtons({ match, isCompact }: { match: MatchFacts; isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { adapters, queryClient, userId } = useSession();
  const answerIn = useJoinWaitlist(match.id);
  const answerOut = useLeaveMatch(match.id);

  function confirmAnswer(text: string): void {
    adapters.toast.showToast({ text });
    void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  }

  function confirmIn(joinedMatch: MatchDetail): void {
    const position = getWaitlistPosition(joinedMatch, userId);
    confirmAnswer(
      position === null ? t('invitations.answeredIn') : t('invitations.answeredWaiting', { position }),
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('invitations.out')}
        isCompact={isCompact}
        isLoading={answerOut.isPending}
        isDisabled={answerIn.isPending}
        className="flex-1"
        onPress={() =>
          answerOut.mutate(undefined, { onSuccess: () => confirmAnswer(t('invitations.answeredOut')) })
        }
      />
      <Button
        label={t(match.status === 'full' ? 'invitations.joinWaitlist' : 'invitations.in')}
        isCompact={isCompact}
        isLoading={answerIn.isPending}
        isDisabled={answerOut.isPending}
        className="flex-1"
        onPress={() => answerIn.mutate(undefined, { onSuccess: confirmIn })}
      />
    </>
  );
}
