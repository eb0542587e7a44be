import type { ServiceContext } from '../../context';
import { getInvitePreview, type InvitePreviewRequest } from './invitePreview';
import { INVITE_TEXTS } from './inviteTexts';
import type { WebPage } from './webPage';

export async function buildInvitePage(
  context: ServiceContext,
  request: InvitePreviewRequest,
): Promise<WebPage> {
  const preview = await getInvitePreview(context, request);
  return {
    template: 'invite',
    title: preview.name,
    description: preview.facts.join(' · '),
    values: { ...preview, texts: INVITE_TEXTS[request.language] },
  };
}
