import { MESSAGES } from '@tertius/core/schemas';

const FAILURES = {
  invalid_draft: MESSAGES.draftFailed,
  invalid_answer: "Couldn't get an answer — try again.",
  cut_off: 'The reply was cut off, so nothing was changed — try again.',
  filtered: "The AI provider's filter blocked this reply, so nothing was changed. Try other words.",
  refused: 'The assistant declined this request, so nothing was changed. Try other words.',
  timeout: 'The assistant took too long — try again.',
  too_long:
    'That is more text than the assistant can work on at once. Try shorter sections or notes.',
  provider_busy: 'The AI provider is busy — try again in a moment.',
  provider_unavailable: "The AI provider couldn't be reached — try again.",
};

export type WritingErrorCode = keyof typeof FAILURES;

/** A failure that the preacher is told about. Its cause, if any, is safe to log. */
export class WritingError extends Error {
  override name = 'WritingError';
  /** The request was turned away or never reached the provider, so it should not count. */
  readonly refundable: boolean;

  constructor(
    readonly code: WritingErrorCode,
    options?: ErrorOptions,
  ) {
    super(FAILURES[code], options);
    this.refundable = ['provider_busy', 'provider_unavailable', 'too_long'].includes(code);
  }
}
