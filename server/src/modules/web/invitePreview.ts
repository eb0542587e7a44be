import { type InvitePreview, type InviteTarget, type Language, parseInviteCode } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { RateLimit } from '../../http/rateLimiter';
import { lockInviteCode } from '../invites/inviteQueries';
import { getInviteTarget } from '../invites/inviteService';
import { getMatchDetail } from '../matches/matchDetail';
import { formatKickOff } from '../notifications/kickOffText';
import { getTeamRow } from '../teams/teamAccess';
import { getTournamentDetail } from '../tournaments/tournamentDetail';
import { EVENT_TEXTS, formatDateRange } from './eventTexts';
import { INVITE_TEXTS } from './inviteTexts';

const GUESSES_PER_ADDRESS: RateLimit = { name: 'invite-pages-per-address', maxCount: 60, windowSeconds: 600 };

export interface InvitePreviewRequest {
  /** A code, or the path of an invite link. */
  codeText: string;
  clientAddress: string;
  language: Language;
}

export async function getInvitePreview(
  context: ServiceContext,
  { codeText, clientAddress, language }: InvitePreviewRequest,
): Promise<InvitePreview> {
  const code = parseInviteCode(codeText);
  if (code === null) {
    throw new ApiError(404, 'INVITE_CODE_NOT_FOUND', 'codeText holds no invite code');
  }
  // A whole tournament may open one link from a venue's Wi-Fi, so only an unknown code counts as a guess.
  const isIssued = (await lockInviteCode(context.database, code)) !== undefined;
  await context.rateLimiter.countAction(GUESSES_PER_ADDRESS, clientAddress, isIssued ? 0 : 1);

  const target = await getInviteTarget(context.database, code);
  const heading = INVITE_TEXTS[language].headings[target.targetType];
  return { ...(await summarizeTarget(context, target, language)), code, heading };
}

async function summarizeTarget(
  context: ServiceContext,
  { targetType, targetId }: InviteTarget,
  language: Language,
): Promise<Omit<InvitePreview, 'code' | 'heading'>> {
  const { sports } = EVENT_TEXTS[language];
  const texts = INVITE_TEXTS[language];

  switch (targetType) {
    case 'match': {
      const { title, sport, startsAt, venue, capacity, participants } = await getMatchDetail(
        context,
        targetId,
      );
      const spotCount = capacity - participants.length;
      return {
        name: title || sports[sport],
        facts: [
          formatKickOff(startsAt, venue.timeZone, language),
          `${venue.name}, ${venue.cityName}`,
          spotCount > 0 ? texts.formatSpotCount(spotCount) : texts.matchFull,
        ],
      };
    }
    case 'tournament': {
      const tournament = await getTournamentDetail(context, targetId);
      const { name, sport, venue, publicPageUrl } = tournament;
      return {
        name,
        facts: [sports[sport], formatDateRange(tournament, language), `${venue.name}, ${venue.cityName}`],
        publicPageUrl,
      };
    }
    case 'team': {
      const { name, sport } = await getTeamRow(context.database, targetId);
      return { name, facts: [sports[sport]] };
    }
  }
}
