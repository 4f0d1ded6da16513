import { Cron } from 'croner';
import { ENDPOINTS } from '../../functions/src/endpoints';
import type { Backend } from './startBackend';

/** Fires the scheduled functions, which the emulator doesn't, until `backend` closes. */
export function startScheduler(backend: Backend): void {
  for (const endpoint of ENDPOINTS) {
    if (endpoint.type === 'schedule') {
      const { name, schedule } = endpoint;
      const logFailure = (error: unknown) =>
        console.error(`Schedule failed: name=${name}`, error);
      const timer = new Cron(
        schedule,
        { timezone: 'UTC', protect: true, catch: logFailure },
        () => backend.runSchedule(name),
      );
      backend.addCleanup(async () => timer.stop());
    }
  }
}
