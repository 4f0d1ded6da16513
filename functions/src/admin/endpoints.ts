import type { Endpoint } from '../runtime/Endpoint';
import {
  deactivateUser,
  retireUnit,
  saveSettings,
  saveSite,
  saveUnit,
  saveUser,
} from './commands';
import { exportTable } from './exportTable';
import { dryRunJob, importJob, startImport } from './importJob';
import { countOpenWork, listAuditEntries } from './queries';
import { reorganiseJob } from './reorganiseJob';

export const adminEndpoints: Endpoint[] = [
  saveSite,
  saveUnit,
  saveUser,
  saveSettings,
  deactivateUser,
  retireUnit,
  countOpenWork,
  listAuditEntries,
  startImport,
  exportTable,
  dryRunJob,
  importJob,
  reorganiseJob,
];
