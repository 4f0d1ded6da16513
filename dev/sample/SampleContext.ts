import type { Backend } from '../backend/startBackend';
import type { SampleOrganisation } from './organisation';

/** What `dev/sample/AREA.ts` receives in its exported `loadSample`. */
export interface SampleContext extends SampleOrganisation {
  backend: Backend;
  /** Moves the backend's clock to `dayCount` days before now, and returns that instant. It is reset after each area. */
  setDaysAgo(dayCount: number): number;
  /** Lines for `npm run dev` to print, such as the address of a server that the area started. */
  notes: string[];
}
