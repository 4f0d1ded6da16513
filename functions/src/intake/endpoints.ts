import type { Endpoint } from '../runtime/Endpoint';
import {
  getBatchPageLinks,
  importScanBatch,
  saveBatchLayout,
} from './batches/manageBatches';
import { processBatchJob } from './batches/processBatchJob';
import { checkMailSources, pollMailSources } from './polling/checkSources';
import { listIntakeProposals } from './proposals/listProposals';
import { saveRoutingRules } from './proposals/saveRoutingRules';
import { retryIntakeJobs } from './retryIntakeJobs';
import {
  deleteMailSource,
  saveMailSource,
  testMailSource,
} from './sources/manageSources';
import { getMessagePartLink, listOtherParts } from './tray/messageParts';
import { readEntriesJob } from './tray/readEntriesJob';
import {
  registerIntakeEntries,
  registerIntakeEntry,
} from './tray/registerEntries';
import {
  restoreIntakeEntries,
  setAsideIntakeEntries,
} from './tray/setAsideEntries';

export const intakeEndpoints: Endpoint[] = [
  saveMailSource,
  testMailSource,
  deleteMailSource,
  checkMailSources,
  pollMailSources,
  saveRoutingRules,
  listIntakeProposals,
  registerIntakeEntry,
  registerIntakeEntries,
  setAsideIntakeEntries,
  restoreIntakeEntries,
  listOtherParts,
  getMessagePartLink,
  importScanBatch,
  saveBatchLayout,
  getBatchPageLinks,
  processBatchJob,
  readEntriesJob,
  retryIntakeJobs,
];
