import type { ErrorBody, ErrorCode, ErrorDetails } from '@cinque/core';
import * as z from 'zod';

import { logError, type Logger } from './logger';

/** A refusal that is sent to the client, over REST or a socket acknowledgement. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

const MAX_REPORTED_ISSUES = 10;

// Express and its body parser report a malformed request as an error with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Converts any thrown value to an `ApiError`. An unexpected one is logged, and its text is withheld. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
      path: issue.path.join('.'),
      message: issue.code === 'custom' ? String(issue.params?.errorCode ?? issue.message) : issue.message,
    }));
    const summary = issues.map((issue) => `${issue.path || 'input'}: ${issue.message}`).join('; ');
    return new ApiError(400, 'VALIDATION_FAILED', summary, { field: issues[0]?.path, issues });
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) {
    return clientError.data.status === 413
      ? new ApiError(413, 'PAYLOAD_TOO_LARGE', 'request body exceeds the size limit')
      : new ApiError(400, 'VALIDATION_FAILED', 'request URL or body is malformed');
  }
  logError(logger, 'unexpected error', error);
  return new ApiError(500, 'INTERNAL_ERROR', 'internal server error');
}
