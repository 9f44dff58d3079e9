import pg from 'pg';

/** Whether PostgreSQL refused the data itself (classes 22 and 23), so that no retry can succeed. */
export function isRefusedData(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && /^2[23]/.test(cause.code ?? '');
}
