import type { ErrorCode, ErrorDetails } from '@cinque/core';
import { isAxiosError } from 'axios';
import * as z from 'zod';

import { english } from '../locales/en';

type RequestErrorCode = ErrorCode | 'NETWORK_ERROR';

export const errorCodeSchema = z.custom<RequestErrorCode>(
  (code) => typeof code === 'string' && Object.hasOwn(english.errors, code),
);

export const errorDetailsSchema = z.looseObject({ field: z.string().optional() });

// A proxy answers with its own page, and a newer server may send a code that this build lacks.
const errorBodySchema = z
  .object({ code: errorCodeSchema, details: errorDetailsSchema })
  .catch({ code: 'INTERNAL_ERROR', details: {} });

/** A failed REST or socket request. `status` is null if no reply arrived. */
export class RequestError extends Error {
  readonly status: number | null;
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails;

  constructor(status: number | null, code: RequestErrorCode, details: ErrorDetails = {}) {
    super(`request failed with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** True if the server declined the request, so that repeating it would fail again. A rate limit is temporary. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500 && this.code !== 'RATE_LIMITED';
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new RequestError(null, 'INTERNAL_ERROR');
  }
  if (error.response === undefined) {
    return new RequestError(null, 'NETWORK_ERROR');
  }
  const { code, details } = errorBodySchema.parse(error.response.data);
  return new RequestError(error.response.status, code, details);
}

export function isRefusal(error: unknown): boolean {
  return error instanceof RequestError && error.isRefusal;
}

/** Returns the data of `query`. Cached data outlasts a network error or rate limit, but not a refusal. */
export function getAccessibleData<Data>(query: { data: Data | undefined; error: unknown }): Data | undefined {
  return isRefusal(query.error) ? undefined : query.data;
}
