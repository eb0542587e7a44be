import {
  buildFormatPlan,
  countPlannedTeams,
  PRE_DRAW_STATUSES,
  SPORT_DEFINITIONS,
  type TournamentDetail,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, formatRelativeDate, formatTimeZoneNote } from '../../utils/dates';
import { describeFormatPlan } from '../../utils/formatPlanText';
import { joinFacts } from '../../utils/text';
import { describeRulebook } from '../../utils/tournamentTexts';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function TournamentFacts({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { id, sport, level, venue, rulebook, startDate, endDate, registrationDeadline } = tournament;
  const isBeforeDraw = PRE_DRAW_STATUSES.includes(tournament.status);
  const dates = [...new Set([startDate, endDate])].map((date) =>
    formatRelativeDate(date, venue.timeZone, now),
  );
  const deadline = joinFacts(
    formatDateTime(registrationDeadline, venue.timeZone, now),
    formatTimeZoneNote(registrationDeadline, venue),
  );

  return (
    <ListCard>
      <ListRow
        title={dates.join(' – ')}
        subtitle={isBeforeDraw ? t('tournaments.deadline', { deadline }) : undefined}
        icon="calendar-outline"
      />
      <ListRow
        title={t(`tournamentFormats.${tournament.format}.label`)}
        subtitle={describeFormatPlan(buildFormatPlan(tournament, countPlannedTeams(tournament)))}
        icon="git-network-outline"
      />
      <ListRow
        title={t(`sports.${sport}`)}
        subtitle={joinFacts(
          t('tournaments.minimumSquad', { count: tournament.teamSize }),
          level === null ? t('filters.anyLevel') : t('levels.number', { level }),
          t(`tournaments.visibility.${tournament.visibility}`),
        )}
        icon={SPORT_DEFINITIONS[sport].icon}
      />
      {tournament.isOfficial && (
        <ListRow
          title={t('tournamentForm.isOfficial')}
          subtitle={t('tournaments.officialHint')}
          leading={<Icon name="shield-checkmark-outline" color="accent-text" />}
        />
      )}
      {rulebook && (
        <ListRow
          title={t('rulebook.title')}
          subtitle={describeRulebook(rulebook)}
          icon="document-text-outline"
          onPress={() => router.push(`/tournaments/${id}/rulebook`)}
        />
      )}
    </ListCard>
  );
}
