import { spawnSync } from 'node:child_process';
import which from 'which';
import { startHttpServer } from './startHttpServer';

/** A problem with the machine or the command line. It is printed as one line, without a stack. */
export class SetupError extends Error {}

export function checkEmulatorPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export async function checkPortsAreFree(
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = await startHttpServer(() => undefined, port).catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it, then try again.`,
      );
    });
    await server.stop();
  }
}
