import * as logger from 'firebase-functions/logger';

const MAX_CAUSE_DEPTH = 4;

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
}

function describeError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) {
    return `Thrown value of type=${typeof error}`;
  }
  const code = 'code' in error ? ` code=${error.code}` : '';
  const lines = [`${error.name}:${code}`, ...listStackFrames(error)];
  if (error.cause && depth < MAX_CAUSE_DEPTH) {
    lines.push(`Caused by ${describeError(error.cause, depth + 1)}`);
  }
  return lines.join('\n');
}

/**
 * Logs `summary`, which must hold only ids, with the type, code and stack of
 * `error`. Its message and parameters are left out, because they can quote content.
 */
export function logFailure(summary: string, error: unknown): void {
  logger.write({
    severity: 'ERROR',
    message: `${summary}\n${describeError(error)}`,
  });
}

/** The platform logs the message of an error that escapes a function, so this rethrows `summary` in its place. */
export async function runWithSafeErrors(
  summary: string,
  run: () => Promise<void>,
): Promise<void> {
  try {
    await run();
  } catch (error) {
    logFailure(summary, error);
    throw new Error(summary);
  }
}
