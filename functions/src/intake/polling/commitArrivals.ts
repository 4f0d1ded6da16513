import {
  INTAKE_ENTRIES,
  type StoredIntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { getDocumentRef } from '../../runtime/collections';
import { retryOnContention } from '../../runtime/contention';
import {
  createWorkContext,
  type Services,
  type WorkContext,
} from '../../runtime/Services';
import { stageNewScanBatch } from '../batches/processBatchJob';
import { stageNewEntries } from '../tray/stageNewEntries';
import { planDeliveryReport } from './planDeliveryReport';
import type { Arrival } from './prepareArrival';

/** The ids among `entryIds` that were imported before, whatever became of their entries. */
export async function findImportedIds(
  { firestore }: Services,
  entryIds: string[],
): Promise<Set<string>> {
  if (entryIds.length === 0) {
    return new Set();
  }
  const snapshots = await firestore.getAll(
    ...entryIds.map(id => getDocumentRef(firestore, INTAKE_ENTRIES, id)),
    { fieldMask: ['status'] },
  );
  return new Set(snapshots.filter(({ exists }) => exists).map(({ id }) => id));
}

async function commitNewArrivals(
  context: WorkContext,
  arrivals: Arrival[],
): Promise<void> {
  const batch = context.firestore.batch();
  const entries: StoredIntakeEntry[] = [];
  for (const { entry, report, scanBatches } of arrivals) {
    const reportPlan =
      report && entry.status !== 'closed'
        ? await planDeliveryReport(context, entry, report)
        : null;
    reportPlan?.stageLetter(batch);
    entries.push(reportPlan?.entry ?? entry);
    scanBatches.forEach(scan => stageNewScanBatch(context, batch, scan));
  }
  stageNewEntries(context, batch, entries);
  await batch.commit();
}

/** If another poll commits some of the same messages first, the commit fails whole, and is made again without them. */
function commitGroup(services: Services, arrivals: Arrival[]): Promise<number> {
  const entryIds = arrivals.map(({ entry }) => entry.id);
  let isRetry = false;
  return retryOnContention(createWorkContext(services), async context => {
    const importedIds = await findImportedIds(context, isRetry ? entryIds : []);
    isRetry = true;
    const newArrivals = arrivals.filter(
      ({ entry }) => !importedIds.has(entry.id),
    );
    if (newArrivals.length > 0) {
      await commitNewArrivals(context, newArrivals);
    }
    return newArrivals.length;
  });
}

/** Returns how many were new. Each delivery report has its own commit, since two may change one letter. */
export async function commitArrivals(
  services: Services,
  arrivals: Arrival[],
): Promise<number> {
  let newCount = await commitGroup(
    services,
    arrivals.filter(({ report }) => !report),
  );
  for (const arrival of arrivals.filter(({ report }) => report)) {
    newCount += await commitGroup(services, [arrival]);
  }
  return newCount;
}
