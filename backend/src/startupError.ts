/** A reason not to start that the operator can put right. Its message says how, in one line. */
export class StartupError extends Error {}

/** Ends the process with that line. Any other error is a fault, and keeps its stack trace. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(`Tertius can't start: ${error.message}`);
  process.exit(1);
}

/** The shortest true account of a failed connection. Node leaves some messages empty. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}
