import { createHash } from 'node:crypto';
import {
  FieldValue,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {
  getItemCounters,
  subtractCounters,
  UNIT_STATISTICS,
  type Counters,
} from '../../../domain/dashboard/UnitStatistics';
import type { MailItem } from '../../../domain/mail/MailItem';
import { getDocumentRef } from '../runtime/collections';

/** Derived from the item's own fields, so its counts move with it when its unit moves. */
function getStatisticsId({ siteId, timeZone, unitPath }: MailItem): string {
  return createHash('sha256')
    .update([siteId, timeZone, ...unitPath].join(' '))
    .digest('hex');
}

function stageIncrements(
  firestore: Firestore,
  batch: WriteBatch,
  item: MailItem,
  differences: Counters,
): void {
  const increments = Object.entries(differences).map(([key, difference]) => [
    key,
    FieldValue.increment(difference),
  ]);
  if (increments.length === 0) {
    return;
  }
  const { siteId, timeZone, ownerUnitId, unitPath, confidentiality } = item;
  batch.set(
    getDocumentRef(firestore, UNIT_STATISTICS, getStatisticsId(item)),
    {
      siteId,
      timeZone,
      ownerUnitId,
      unitPath,
      counters: { [confidentiality]: Object.fromEntries(increments) },
    },
    { merge: true },
  );
}

/** `before` is null for a new item, and `after` for a deleted one. */
export function stageStatistics(
  firestore: Firestore,
  batch: WriteBatch,
  before: MailItem | null,
  after: MailItem | null,
): void {
  if (
    before &&
    after &&
    before.confidentiality === after.confidentiality &&
    getStatisticsId(before) === getStatisticsId(after)
  ) {
    stageIncrements(
      firestore,
      batch,
      after,
      subtractCounters(getItemCounters(after), getItemCounters(before)),
    );
    return;
  }
  if (before) {
    stageIncrements(
      firestore,
      batch,
      before,
      subtractCounters({}, getItemCounters(before)),
    );
  }
  if (after) {
    stageIncrements(firestore, batch, after, getItemCounters(after));
  }
}
