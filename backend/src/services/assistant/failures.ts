import { ASSISTANT_CODES, type ErrorBody } from '@tertius/core/schemas';
import { isDatabaseOutage } from '../../models/outage';
import { AppError } from '../errors';
import { WritingError } from '../writing/writingError';

export const STOPPED: ErrorBody = { code: ASSISTANT_CODES.stopped, message: 'Stopped.' };

export const INTERRUPTED: ErrorBody = {
  code: 'interrupted',
  message: 'The server was interrupted before it finished — try again.',
};

/** What the preacher is told. A fault of our own gives nothing away. */
export function describeFailure(error: unknown): ErrorBody {
  if (error instanceof WritingError || error instanceof AppError) {
    return { code: error.code, message: error.message };
  }
  if (isDatabaseOutage(error)) return INTERRUPTED;
  return { code: 'server_error', message: 'Something went wrong on the server — try again.' };
}
