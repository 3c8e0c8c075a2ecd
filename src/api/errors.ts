import {isAxiosError} from 'axios';

import type {ErrorBody} from './generated';

/** The request timed out or never reached the server. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Undefined unless the API itself answered: a proxy's error page has no such body. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.message === 'string' ? body : undefined;
}

/** A message for users: the server's own when it sent one. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return 'We can’t reach Waywell. Check your connection and try again.';
  }
  return getErrorBody(error)?.message ?? 'Something went wrong. Please try again.';
}
