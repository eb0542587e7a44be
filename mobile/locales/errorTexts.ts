import type * as z from 'zod';

import { errorCodeSchema, toRequestError } from '../services/requestError';
import { i18n } from './i18n';

/** Returns the reason for a failed request in the user's words. */
export function describeError(error: unknown): string {
  const { code, details } = toRequestError(error);
  return i18n.t(`errors.${code}`, { replace: details });
}

/** A zod error map. A custom issue names its text with `params.errorCode`, and may add values for it. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom') {
    const errorCode = errorCodeSchema.catch('VALIDATION_FAILED').parse(issue.params?.errorCode);
    return i18n.t(`errors.${errorCode}`, { replace: issue.params });
  }
  if (issue.input === undefined || issue.input === null) {
    return i18n.t('validation.chooseOne');
  }
  if (issue.input === '') {
    return i18n.t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return i18n.t(`validation.minimum.${getSizeUnit(issue.origin)}`, { limit: issue.minimum });
    case 'too_big':
      return i18n.t(`validation.maximum.${getSizeUnit(issue.origin)}`, { limit: issue.maximum });
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}

function getSizeUnit(origin: string): 'string' | 'array' | 'number' {
  return origin === 'string' || origin === 'array' ? origin : 'number';
}
