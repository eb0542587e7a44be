import type { ReportRow } from './reportQueries';

/** Formats a report for the support mail and the operator command. User text is quoted as JSON, on one line. */
export function formatReport(report: ReportRow): string {
  const commands = [
    ...(report.mediaKey === null ? [] : [`save-image ${report.mediaKey} reported.jpg`]),
    `remove ${report.targetType} ${report.targetId}`,
    `suspend ${report.authorId}`,
    `dismiss ${report.id}`,
  ];
  return [
    `Report:   ${report.id}, filed ${report.createdAt.toISOString()}`,
    `Target:   ${report.targetType} ${report.targetId}`,
    `Author:   ${report.authorId}`,
    `Reporter: ${report.reporterId}`,
    `Reason:   ${report.reason}`,
    `Note:     ${JSON.stringify(report.note)}`,
    `Content:  ${JSON.stringify(report.contentText)}`,
    'Actions:',
    ...commands.map((command) => `  npm run moderate -- ${command}`),
  ].join('\n');
}
