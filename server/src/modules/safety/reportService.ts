import type { ReportRequest } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import { enqueueJobs } from '../../jobs/enqueueJobs';
import type { QueuedJob } from '../../jobs/jobTypes';
import { findReport, insertReport } from './reportQueries';
import { REPORT_TARGET_HANDLERS } from './reportTargets';
import { formatReport } from './reportText';

const REPORTS_PER_USER: RateLimit = { name: 'reports-per-user', maxCount: 30, windowSeconds: 3600 };

/** Stores a report and mails it to `SUPPORT_EMAIL`. Repeating an open report succeeds without a write. */
export async function fileReport(
  context: ServiceContext,
  { userId, ...report }: ReportRequest & { userId: string },
): Promise<void> {
  await context.rateLimiter.countAction(REPORTS_PER_USER, userId);
  const content = await REPORT_TARGET_HANDLERS[report.targetType].readContent(
    context,
    userId,
    report.targetId,
  );
  if (content.authorId === userId) {
    throw new ApiError(
      400,
      'TARGET_IS_SELF',
      `${report.targetType} ${report.targetId} belongs to the reporter`,
    );
  }

  await runInTransaction(context, async (transaction) => {
    const insertedReports = await insertReport(transaction.database, {
      ...report,
      ...content,
      reporterId: userId,
      createdAt: context.clock.now(),
    });
    await enqueueJobs(transaction, reportMailJob, insertedReports);
  });
}

export const reportMailJob: QueuedJob<{ reportId: string }> = {
  name: 'mail-content-report',
  retryOptions: { retryLimit: 10, retryDelay: 60, retryBackoff: true },
  async run({ database, mailer, config }, { reportId }) {
    const report = await findReport(database, reportId);
    if (report !== undefined) {
      await mailer.sendMail({
        to: config.SUPPORT_EMAIL,
        subject: `Cinque report: ${report.targetType}, ${report.reason}`,
        text: formatReport(report),
      });
    }
  },
};
