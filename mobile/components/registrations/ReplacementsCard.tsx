import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useSetReplacementRegistration } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** Lets an organizer reopen registration after the draw. */
export function ReplacementsCard({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useShareInvite();
  const setRegistration = useSetReplacementRegistration(tournament.id);
  const { acceptsReplacements } = tournament;

  return (
    <Card className="gap-3">
      <SwitchRow
        label={t('registrations.acceptReplacements')}
        description={t('registrations.acceptReplacementsHint')}
        value={acceptsReplacements}
        isDisabled={setRegistration.isPending}
        onChange={(isOpen) => setRegistration.mutate(isOpen)}
      />
      {acceptsReplacements && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('organizerConsole.inviteCaptains')}
          onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
        />
      )}
    </Card>
  );
}
