import { ensureEmulators } from '../../dev/servers/startEmulators';

/** A global set-up, so that one test file can run without `npm test`. Returns the teardown. */
export default async function setUpEmulators(): Promise<() => Promise<void>> {
  const emulators = await ensureEmulators();
  return emulators.stop;
}
