import { ensureEmulators } from '../../dev/servers/startEmulators';
import { startIndexCheck } from './indexes/indexUsage';

/** Gives a direct `vitest` run the emulators and the index check that test/run.ts otherwise provides. Returns the teardown. */
export default async function setUpEmulators(): Promise<() => Promise<void>> {
  const emulators = await ensureEmulators();
  const checkIndexes = process.env.INDEX_USAGE_DIRECTORY
    ? null
    : startIndexCheck();
  return async () => {
    await emulators.stop();
    if (checkIndexes?.() === false) {
      process.exitCode = 1;
    }
  };
}
