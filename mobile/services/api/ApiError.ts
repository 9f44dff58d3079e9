import { errorSchema } from '@tertius/core/schemas';
import { i18n } from '@/lib/i18n';
import { readJson } from '@/services/storage/readJson';

/** A failed call, with a message fit to show. Status 0 means that our server did not answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function unreachable(): ApiError {
  return new ApiError(0, 'unreachable', i18n.t('account:errors.unreachable'));
}

/** Anything but our server's own form of error comes from a proxy or a Wi-Fi portal on the way. */
export function refusalOf(status: number, text: string): ApiError {
  const body = readJson(errorSchema, text);
  return body ? new ApiError(status, body.code, body.message) : unreachable();
}

/** What to tell the user about a failed action. */
export function messageOf(failure: unknown): string {
  return failure instanceof ApiError ? failure.message : i18n.t('account:errors.device');
}
