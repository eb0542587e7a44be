import { parseInviteCode } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { lockInviteCode } from '../invites/inviteQueries';
import { getTournamentDetail } from '../tournaments/tournamentDetail';
import type { InvitePreviewRequest } from './invitePreview';
import { TOURNAMENT_TEXTS } from './tournamentTexts';
import type { WebPage } from './webPage';

/** Returns the page that leads from the invite of a finished public tournament to its results, or null for any other code. */
export async function findFinishedInvitePage(
  context: ServiceContext,
  { codeText, language }: InvitePreviewRequest,
): Promise<WebPage | null> {
  const code = parseInviteCode(codeText);
  const invite = code === null ? undefined : await lockInviteCode(context.database, code);
  if (invite?.status !== 'closed' || invite.targetType !== 'tournament') {
    return null;
  }
  const { status, publicPageUrl } = await getTournamentDetail(context, invite.targetId);
  if (status !== 'finished' || publicPageUrl === null) {
    return null;
  }

  const { linkLabel, ...message } = TOURNAMENT_TEXTS[language].finishedInvite;
  return {
    template: 'message',
    status: 410,
    ...message,
    values: { ...message, link: { label: linkLabel, url: publicPageUrl } },
  };
}
