/** A refusal that the caller may read: it is answered as `{code, message}` with this status. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** Also the answer for another account's id, so that ids reveal nothing. */
export function notFound(): AppError {
  return new AppError(404, 'not_found', 'Not found.');
}
