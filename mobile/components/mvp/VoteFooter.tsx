import type { UserSummary } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useCastMvpVote } from '../../hooks/mvp/useMvp';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { playSuccessHaptic } from '../../utils/haptics';
import { getDisplayName } from '../../utils/text';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';

interface VoteFooterProps {
  tournamentId: string;
  selectedUser: UserSummary | undefined;
  votedUser: UserSummary | undefined;
}

export function VoteFooter({ tournamentId, selectedUser, votedUser }: VoteFooterProps): ReactNode {
  const { t } = useTranslation();
  const castVote = useCastMvpVote(tournamentId);
  const [refusal, setRefusal] = useState<string | null>(null);

  function submitVote(): void {
    if (selectedUser === undefined) {
      setRefusal(t('mvp.chooseFirst'));
      return;
    }
    castVote.mutate(
      { candidateId: selectedUser.id },
      { onSuccess: playSuccessHaptic, onRefusal: (error) => setRefusal(describeError(error)) },
    );
  }

  function getNote(): string {
    if (votedUser) {
      return t('mvp.votedFor', { name: getDisplayName(votedUser) });
    }
    return selectedUser ? t('mvp.selectedHint', { name: getDisplayName(selectedUser) }) : t('mvp.voteHint');
  }

  return (
    <Footer note={getNote()}>
      {refusal !== null && <Notice tone="warning" message={refusal} />}
      <Button
        variant={votedUser ? 'secondary' : 'primary'}
        label={t('mvp.vote')}
        isLoading={castVote.isPending}
        onPress={submitVote}
      />
    </Footer>
  );
}
