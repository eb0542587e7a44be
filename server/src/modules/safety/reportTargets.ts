import type { Language, ReportTarget } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { eraseMessage } from '../chat/deleteMessage';
import { getReadableMessage } from '../chat/messageAccess';
import { findMessage } from '../chat/messageQueries';
import { getPhotoRow, getViewablePhoto } from '../galleries/galleryAccess';
import { erasePhoto } from '../galleries/galleryService';
import { deleteMedia } from '../media/mediaAttachment';
import { eraseComment, getReceivedComment } from '../ratings/ratingComments';
import { getUserRow, updateUserRow } from '../users/userQueries';
import type { ReportedContent } from './safetyTables';

const REPLACEMENT_NAMES: Record<Language, string> = { en: 'Player', it: 'Giocatore' };

interface ReportTargetHandler {
  /** Throws an `ApiError` unless `userId` can see the target. */
  readContent(context: ServiceContext, userId: string, targetId: string): Promise<ReportedContent>;
  /** Runs no access check; only the operator command calls it. */
  removeContent(context: ServiceContext, targetId: string): Promise<void>;
}

const messageHandler: ReportTargetHandler = {
  async readContent({ database }, userId, messageId) {
    const { message, senderId } = await getReadableMessage(database, { userId, messageId });
    return { authorId: senderId, contentText: message.text, mediaKey: message.image?.key ?? null };
  },
  async removeContent(context, messageId) {
    const message = await findMessage(context.database, { id: messageId });
    if (message === undefined || message.event !== null) {
      throw new ApiError(404, 'MESSAGE_NOT_FOUND', `message ${messageId} does not exist or is a system line`);
    }
    await eraseMessage(context, message);
  },
};

const photoHandler: ReportTargetHandler = {
  async readContent({ database }, userId, key) {
    const { uploaderId } = await getViewablePhoto(database, { userId, key });
    return { authorId: uploaderId, contentText: '', mediaKey: key };
  },
  async removeContent(context, key) {
    const photo = await getPhotoRow(context.database, key);
    await runInTransaction(context, (transaction) => erasePhoto(transaction, photo));
  },
};

const commentHandler: ReportTargetHandler = {
  async readContent(context, userId, ratingId) {
    const { raterId, comment } = await getReceivedComment(context, userId, ratingId);
    return { authorId: raterId, contentText: comment, mediaKey: null };
  },
  removeContent: eraseComment,
};

const userHandler: ReportTargetHandler = {
  async readContent({ database }, _userId, targetId) {
    const { id, displayName, photoKey } = await getUserRow(database, targetId);
    return { authorId: id, contentText: displayName, mediaKey: photoKey };
  },
  removeContent: (context, userId) =>
    runInTransaction(context, async (transaction) => {
      const { displayName, language, photoKey } = await getUserRow(transaction.database, userId);
      // An empty name marks a deleted account or an unfinished profile, and stays empty.
      if (displayName !== '') {
        await updateUserRow(transaction.database, userId, { displayName: REPLACEMENT_NAMES[language] });
      }
      if (photoKey !== null) {
        await deleteMedia(transaction, [photoKey]);
      }
    }),
};

export const REPORT_TARGET_HANDLERS: Record<ReportTarget['targetType'], ReportTargetHandler> = {
  message: messageHandler,
  photo: photoHandler,
  comment: commentHandler,
  user: userHandler,
};
