import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { isTranslationKey, t } from '@/locales';

import type { ErrorCode, ErrorResponse } from './generated';

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return (error as { data?: Partial<ErrorResponse> } | null | undefined)?.data;
}

/** Returns the HTTP status, or the reason why no response arrived. */
export function getErrorStatus(error: unknown): FetchBaseQueryError['status'] | undefined {
  return (error as Partial<FetchBaseQueryError> | null | undefined)?.status;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorDetails(error: unknown): Record<string, unknown> {
  return getErrorBody(error)?.details ?? {};
}

/** Whether the request got no response: offline, server unreachable or timed out. */
export function isConnectionError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR';
}

/** Returns the names of the request fields that the server refused. */
export function getInvalidFields(error: unknown): string[] {
  const { field, fields = [] } = getErrorDetails(error) as {
    field?: string;
    fields?: { field: string }[];
  };
  return field ? [field] : fields.map((problem) => problem.field);
}

// i18n-js selects a plural form by the `count` parameter.
function getMessageParams(error: unknown): Record<string, string | number> {
  const details = getErrorDetails(error) as Record<string, number>;
  switch (getErrorCode(error)) {
    case 'rate_limited':
      return { count: Math.ceil(details.retryAfterSeconds / 60) };
    case 'vehicle_limit_reached':
      return { count: details.vehicleLimit };
    default:
      return details;
  }
}

/** Returns the user's text for `error`. The server's `details` fill the text's placeholders. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return t('errors.connection');

  const key = `errors.${getErrorCode(error)}`;
  return isTranslationKey(key) ? t(key, getMessageParams(error)) : t('errors.unknown');
}
