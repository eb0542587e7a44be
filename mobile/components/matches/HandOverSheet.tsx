import type { MatchDetail, MatchParticipant, UserSummary } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useHandOverMatch } from '../../hooks/matches/useMatchMutations';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { MatchSheetProps } from './matchProps';
import { ParticipantPickerSheet } from './ParticipantPickerSheet';

export function listHostCandidates(match: MatchDetail): MatchParticipant[] {
  return match.participants.filter(({ user }) => user !== null && user.id !== match.host.id);
}

/** Picks the new host, then asks for confirmation. */
export function HandOverSheet({ match, ...sheetProps }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [newHost, setNewHost] = useState<UserSummary | null>(null);

  return (
    <>
      <ParticipantPickerSheet
        {...sheetProps}
        match={match}
        title={t('matchHost.pickHost')}
        subtitle={t('matchHost.pickHostHint')}
        icon="key-outline"
        participants={listHostCandidates(match)}
        onSelect={({ user }) => setNewHost(user)}
      />
      {newHost && <HandOverDialog isOpen match={match} newHost={newHost} onClose={() => setNewHost(null)} />}
    </>
  );
}

export function HandOverDialog({
  match,
  newHost,
  ...dialogProps
}: MatchSheetProps & { newHost: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const handOverMatch = useHandOverMatch(match.id);

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('matchHost.handOverTitle', { name: getDisplayName(newHost) })}
      message={t('matchHost.handOverMessage')}
      confirmLabel={t('matchHost.makeHost')}
      isLoading={handOverMatch.isPending}
      onConfirm={() => handOverMatch.mutate(newHost.id, { onSuccess: dialogProps.onClose })}
    />
  );
}
