import type { TeamSummary } from '@cinque/core';

import { i18n } from '../../locales/i18n';
import { joinFacts } from '../../utils/text';

/** Formats as "Five-a-side · 8 players". */
export function describeTeam({ sport, memberCount }: Pick<TeamSummary, 'sport' | 'memberCount'>): string {
  return joinFacts(i18n.t(`sports.${sport}`), i18n.t('teams.playerCount', { count: memberCount }));
}
