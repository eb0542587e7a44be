import { getRatingDeadline } from '@cinque/core';
import { createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addMilliseconds } from 'date-fns';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { runModerationCommand } from '../safety/moderation';

const server = await setUpTestServer();

async function getCommentPage(user, params = {}) {
  return (await user.api.get('/me/rating-comments', { params })).data;
}

async function createComment() {
  const { match, host: ratee, players } = await createFinishedMatch(server);
  await ratePlayers(players[0], match, [ratee], { stars: 2, comment: 'Pass the ball' });
  server.clock.advanceBy({ hours: 168 });
  return { match, ratee, rater: players[0], otherPlayer: players[1] };
}

describe('GET /me/rating-comments', () => {
  it('returns a comment without its rater once the window has closed', async () => {
    const { match, ratee } = await createComment();

    expect((await getCommentPage(ratee)).items).toEqual([
      { id: expect.any(String), stars: 2, comment: 'Pass the ball', matchFinishedAt: match.finishedAt },
    ]);
  });

  it.each([
    { offsetMs: -1, expectedCount: 0 },
    { offsetMs: 0, expectedCount: 1 },
  ])(
    'returns $expectedCount comments $offsetMs ms after the window closes',
    async ({ offsetMs, expectedCount }) => {
      const { match, ratee } = await createComment();
      const now = addMilliseconds(getRatingDeadline(match.finishedAt), offsetMs);
      const getNow = vi.spyOn(server.clock, 'now').mockReturnValue(now);
      onTestFinished(() => getNow.mockRestore());

      expect((await getCommentPage(ratee)).items).toHaveLength(expectedCount);
    },
  );

  it('omits a comment about another player', async () => {
    const { otherPlayer } = await createComment();

    expect((await getCommentPage(otherPlayer)).items).toEqual([]);
  });

  it('keeps the comment of a blocked rater', async () => {
    const { ratee, rater } = await createComment();

    await ratee.api.put(`/me/blocks/${rater.id}`);

    expect((await getCommentPage(ratee)).items).toHaveLength(1);
  });

  it('pages through the comments of one match', async () => {
    const { match, host, players } = await createFinishedMatch(server, { participantCount: 5 });
    for (const [index, comment] of ['a', 'b', '', 'c'].entries()) {
      await ratePlayers(players[index], match, [host], { comment });
    }
    server.clock.advanceBy({ hours: 168 });

    const firstPage = await getCommentPage(host, { limit: 2 });
    const secondPage = await getCommentPage(host, { limit: 2, cursor: firstPage.nextCursor });

    const comments = [...firstPage.items, ...secondPage.items].map(({ comment }) => comment);
    expect(comments.sort()).toEqual(['a', 'b', 'c']);
  });
});

describe('moderation', () => {
  async function reportComment(reporter, ratee) {
    const [{ id: targetId }] = (await getCommentPage(ratee)).items;
    return reporter.api.post('/reports', { targetType: 'comment', targetId, reason: 'harassment', note: '' });
  }

  it('shows the operator the rater of a reported comment', async () => {
    const { ratee, rater } = await createComment();

    await reportComment(ratee, ratee);

    expect(await runModerationCommand(server.context, ['reports'])).toContain(rater.id);
  });

  it('refuses a report by anyone but the ratee', async () => {
    const { ratee, otherPlayer } = await createComment();

    expect(await reportComment(otherPlayer, ratee)).toMatchObject({ status: 404 });
  });

  it('removes a comment and keeps its stars', async () => {
    const { ratee } = await createComment();
    const [{ id }] = (await getCommentPage(ratee)).items;

    await runModerationCommand(server.context, ['remove', 'comment', id]);

    expect((await getCommentPage(ratee)).items).toEqual([]);
    expect((await ratee.api.get('/me')).data.ratingCount).toBe(1);
  });
});
