import type { Registration, RegistrationStatus, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getRegistrationHref, type RegistrationKey } from '../../hooks/tournaments/useRegistrations';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSquad } from '../../utils/tournamentTexts';
import { Badge } from '../ui/Badge';
import { Crest } from '../ui/Crest';
import { ListRow } from '../ui/ListRow';
import type { Tone } from '../ui/tones';

const REGISTRATION_TONES = {
  pending: 'warning',
  approved: 'success',
  refused: 'danger',
  withdrawn: 'neutral',
} as const satisfies Record<RegistrationStatus, Tone>;

export interface RegistrationProps {
  tournament: TournamentDetail;
  registration: Registration;
}

export function getRegistrationKey({ tournament, registration }: RegistrationProps): RegistrationKey {
  return { tournamentId: tournament.id, registrationId: registration.id };
}

export function RegistrationRow({
  hasStatus,
  ...props
}: RegistrationProps & { hasStatus?: boolean }): ReactNode {
  const { registration } = props;

  return (
    <ListRow
      title={registration.name}
      subtitle={registration.refusalReason ?? describeSquad(registration)}
      leading={<Crest team={registration} />}
      trailing={hasStatus ? <RegistrationStatusBadge status={registration.status} /> : undefined}
      onPress={() => router.push(getRegistrationHref(getRegistrationKey(props)))}
    />
  );
}

export function RegistrationStatusBadge({ status }: { status: RegistrationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={REGISTRATION_TONES[status]} label={t(`registrations.status.${status}`)} />;
}
