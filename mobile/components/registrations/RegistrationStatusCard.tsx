import { ACTIVE_TOURNAMENT_STATUSES, isOrganizer, PRE_DRAW_STATUSES } from '@cinque/core';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { CardSegment } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressSegments } from '../ui/ProgressSegments';
import type { RegistrationProps } from './RegistrationRow';

const STAGE_TILES = {
  missingDocuments: { icon: 'id-card', tone: 'warning' },
  awaitingApproval: { icon: 'hourglass', tone: 'warning' },
  awaitingOwnDecision: { icon: 'hand-left', tone: 'accent' },
  awaitingDraw: { icon: 'checkmark-circle', tone: 'success' },
  expired: { icon: 'lock-closed', tone: 'neutral' },
  withdrawn: { icon: 'exit-outline', tone: 'neutral' },
} satisfies Record<string, ComponentProps<typeof IconTile>>;

type Stage = keyof typeof STAGE_TILES;

/** What a registration is waiting for. It renders nothing for a team in the draw or a refused one. */
export function RegistrationStatusCard(props: RegistrationProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const stage = getStage(props, useSession().userId);
  if (stage === null) {
    return null;
  }

  const { squad, submittedAt } = props.registration;
  const onFileCount = squad.filter((member) => member.documentStatus !== 'missing').length;
  const values = { onFileCount, totalCount: squad.length, time: formatRelativeTime(submittedAt, now) };
  const title = t(`registrations.stages.${stage}.title`, values);

  return (
    <CardSegment isFirst isLast>
      <ListRow
        title={title}
        subtitle={t(`registrations.stages.${stage}.message`, values)}
        leading={<IconTile {...STAGE_TILES[stage]} />}
      />
      {stage === 'missingDocuments' && (
        <View className="px-4 pb-4">
          <ProgressSegments label={title} filledCount={onFileCount} totalCount={squad.length} />
        </View>
      )}
    </CardSegment>
  );
}

function getStage({ tournament, registration }: RegistrationProps, userId: string): Stage | null {
  switch (registration.status) {
    case 'pending':
      if (!ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status)) {
        return 'expired';
      }
      if (registration.squad.some((member) => member.documentStatus === 'missing')) {
        return 'missingDocuments';
      }
      return isOrganizer(tournament, userId) ? 'awaitingOwnDecision' : 'awaitingApproval';
    case 'approved':
      return PRE_DRAW_STATUSES.includes(tournament.status) ? 'awaitingDraw' : null;
    case 'withdrawn':
      return 'withdrawn';
    case 'refused':
      return null;
  }
}
