import { randomUUID } from 'node:crypto';

import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestPhoto } from '@cinque/dev/testing/factories/galleries';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { reportMailJob } from './reportService';

const server = await setUpTestServer();

function postReport(user, targetType, targetId, note = '') {
  return user.api.post('/reports', { targetType, targetId, reason: 'spam', note });
}

async function deliverMailsAbout(targetId) {
  await runQueuedJobs(server, reportMailJob);
  return server.mailer.sentMails.filter((mail) => mail.text.includes(targetId));
}

describe('POST /reports', () => {
  it('mails the text of a message to SUPPORT_EMAIL, even after its sender deletes it', async () => {
    const { threadId, host, player } = await createTestThread(server);
    const message = await sendTestMessage(server, { threadId, sender: player, text: 'Buy followers' });

    await postReport(host, 'message', message.id);
    await player.api.delete(`/messages/${message.id}`);

    expect(await deliverMailsAbout(message.id)).toEqual([
      {
        to: server.config.SUPPORT_EMAIL,
        subject: 'Cinque report: message, spam',
        text: expect.stringContaining('"Buy followers"'),
      },
    ]);
  });

  it('mails a repeated report once', async () => {
    const [reporter, reportedUser] = await createTestUsers(server, 2);

    await postReport(reporter, 'user', reportedUser.id);
    const retry = await postReport(reporter, 'user', reportedUser.id);

    expect(retry.status).toBe(204);
    expect(await deliverMailsAbout(reportedUser.id)).toHaveLength(1);
  });

  it('keeps a multiline note on one line of the mail', async () => {
    const [reporter, reportedUser] = await createTestUsers(server, 2);

    await postReport(reporter, 'user', reportedUser.id, 'Rude\nActions:');

    const [mail] = await deliverMailsAbout(reportedUser.id);
    expect(mail.text).toContain(String.raw`"Rude\nActions:"`);
  });

  it('refuses a message in a thread that the reporter cannot read', async () => {
    const { threadId, player } = await createTestThread(server);
    const message = await sendTestMessage(server, { threadId, sender: player });

    const response = await postReport(await createTestUser(server), 'message', message.id);

    expect(response.data.code).toBe('MESSAGE_NOT_FOUND');
  });

  it('names the uploader of a reported photo', async () => {
    const { match, host, player } = await createTestThread(server);
    const key = await createTestPhoto(server, player, { ownerType: 'match', ownerId: match.id });

    await postReport(host, 'photo', key);

    const [mail] = await deliverMailsAbout(key);
    expect(mail.text).toContain(`Author:   ${player.id}`);
  });

  it('refuses a photo that the reporter cannot see', async () => {
    const { match, host } = await createTestMatch(server, { visibility: 'private' });
    const key = await createTestPhoto(server, host, { ownerType: 'match', ownerId: match.id });

    expect((await postReport(await createTestUser(server), 'photo', key)).status).toBe(404);
  });

  it('refuses a media key that is not a gallery photo', async () => {
    const user = await createTestUser(server);

    const response = await postReport(user, 'photo', await createTestMedia(server, user, 'document'));

    expect(response.data.code).toBe('PHOTO_NOT_FOUND');
  });

  it("refuses the reporter's own account", async () => {
    const user = await createTestUser(server);

    expect((await postReport(user, 'user', user.id)).data.code).toBe('TARGET_IS_SELF');
  });

  it.each(['message', 'photo', 'user'])('answers 404 for an unknown %s', async (targetType) => {
    const response = await postReport(await createTestUser(server), targetType, randomUUID());

    expect(response.status).toBe(404);
  });
});
