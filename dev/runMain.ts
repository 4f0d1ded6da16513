import { constants } from 'node:os';
import { SetupError } from './servers/prerequisites';

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const cleanups: (() => Promise<unknown>)[] = [];
let isExiting = false;

/** Registers work for `runMain` to do before the process exits, last registered first. */
export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.unshift(cleanup);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (let cleanup = cleanups.shift(); cleanup; cleanup = cleanups.shift()) {
    await cleanup().catch(console.error);
  }
  process.exit(exitCode);
}

/** Runs a command's `main`, then its cleanups, whether it returns, throws or is interrupted. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of EXIT_SIGNALS) {
    process.on(signal, () => {
      console.error('Stopping…');
      exitAfterCleanup(128 + constants.signals[signal]);
    });
  }
  main().then(
    () => exitAfterCleanup(Number(process.exitCode ?? 0)),
    error => {
      if (!isExiting) {
        console.error(error instanceof SetupError ? error.message : error);
      }
      return exitAfterCleanup(1);
    },
  );
}
