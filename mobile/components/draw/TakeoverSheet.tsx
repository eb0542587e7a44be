import type { TournamentTeam } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import type { RegistrationProps } from '../registrations/RegistrationRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { DrawSections } from './DrawSections';
import { ReplacementSheet } from './ReplacementSheet';

/** Asks which drawn team a pending `registration` replaces, and then for confirmation. */
export function TakeoverSheet({
  tournament,
  registration,
  onClose,
}: RegistrationProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const [team, setTeam] = useState<TournamentTeam | null>(null);

  if (team !== null) {
    return (
      <ReplacementSheet view={view} team={team} defaultRegistrationId={registration.id} onClose={onClose} />
    );
  }
  return (
    <Sheet
      isOpen
      title={t('registrations.takeoverTitle', { name: registration.name })}
      subtitle={t('registrations.takeoverHint')}
      onClose={onClose}
    >
      <SheetBody>
        <DrawSections view={view} onSelect={setTeam} />
      </SheetBody>
    </Sheet>
  );
}
