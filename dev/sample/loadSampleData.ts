import { existsSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '../../domain/common/calendar';
import type { Backend } from '../backend/startBackend';
import { loadSampleOrganisation } from './organisation';
import type { SampleContext } from './SampleContext';

/** In loading order: an area may use what an earlier one created. */
const AREAS = [
  'correspondents',
  'mail',
  'files',
  'approvals',
  'letters',
  'forms',
  'intake',
  'reading',
  'search',
  'reports',
  'admin',
];
const ORGANISATION_AGE_DAYS = 180;

interface SampleModule {
  loadSample(context: SampleContext): Promise<void>;
}

/** Loads the sample organisation, then the data of each `dev/sample/AREA.ts`. */
export async function loadSampleData(
  backend: Backend,
  areas = AREAS,
): Promise<SampleContext> {
  function setDaysAgo(dayCount: number): number {
    backend.clock.setTime(Math.round(Date.now() - dayCount * DAY_MS));
    return backend.clock.getNow();
  }

  setDaysAgo(ORGANISATION_AGE_DAYS);
  const context: SampleContext = {
    ...(await loadSampleOrganisation(backend)),
    backend,
    setDaysAgo,
    notes: [],
  };
  backend.clock.reset();

  const modulePaths = areas.map(area => path.join(__dirname, `${area}.ts`));
  for (const modulePath of modulePaths.filter(existsSync)) {
    const { loadSample }: SampleModule = require(modulePath);
    await loadSample(context);
    await backend.waitForJobs();
    backend.clock.reset();
  }
  return context;
}
