import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { isPresent, removeDuplicates } from '../../../domain/common/arrays';
import type { Collection } from '../../../domain/common/collection';
import {
  getItemCounters,
  subtractCounters,
  UNIT_STATISTICS,
} from '../../../domain/dashboard/UnitStatistics';
import { ATTACHMENTS } from '../../../domain/files/Attachment';
import { buildFormApprovalRow } from '../../../domain/forms/formMoves';
import { FORM_REQUESTS } from '../../../domain/forms/FormRequest';
import { buildMailApprovalRow } from '../../../domain/mail/buildMailApprovalRow';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import {
  buildMailSummary,
  MAIL_SUMMARIES,
} from '../../../domain/mail/MailSummary';
import { ROUTING_EVENTS } from '../../../domain/mail/RoutingEvent';
import {
  buildSearchEntry,
  SEARCH_ENTRIES,
} from '../../../domain/search/SearchEntry';
import { getCollection } from '../../../functions/src/runtime/collections';

async function readRecords(firestore: Firestore, transaction: Transaction) {
  async function readCollection<Document>(collection: Collection<Document>) {
    const { docs } = await transaction.get(
      getCollection(firestore, collection),
    );
    return docs.map(document => document.data());
  }
  return {
    items: await readCollection(MAIL_ITEMS),
    forms: await readCollection(FORM_REQUESTS),
    summaries: await readCollection(MAIL_SUMMARIES),
    searchEntries: await readCollection(SEARCH_ENTRIES),
    approvalRows: await readCollection(PENDING_APPROVALS),
    events: await readCollection(ROUTING_EVENTS),
    attachments: await readCollection(ATTACHMENTS),
    statistics: await readCollection(UNIT_STATISTICS),
  };
}

type Records = Awaited<ReturnType<typeof readRecords>>;

function listDifferences<Row>(
  label: string,
  stored: Row[],
  expected: Row[],
  getId: (row: Row) => string,
): string[] {
  return removeDuplicates([...stored, ...expected].map(getId))
    .filter(
      id =>
        !isDeepStrictEqual(
          stored.filter(row => getId(row) === id),
          expected.filter(row => getId(row) === id),
        ),
    )
    .map(id => `${label} differs: id=${id}`);
}

function checkDerivedRows({
  items,
  forms,
  summaries,
  searchEntries,
  approvalRows,
}: Records): string[] {
  const expectedApprovalRows = [
    ...items.map(buildMailApprovalRow),
    ...forms.filter(form => form.status !== 'draft').map(buildFormApprovalRow),
  ].filter(isPresent);
  return [
    ...listDifferences(
      'Summary',
      summaries,
      items.map(buildMailSummary),
      row => row.id,
    ),
    ...listDifferences(
      'Search entry',
      searchEntries,
      items.map(buildSearchEntry),
      row => row.summary.id,
    ),
    ...listDifferences(
      'Approvals row',
      approvalRows,
      expectedApprovalRows,
      row => row.id,
    ),
  ];
}

/** Each version of each item has an event, and no other version has. */
function checkEvents({ items, events }: Records): string[] {
  return listDifferences(
    'Timeline',
    removeDuplicates(events.map(event => `${event.mailId}/${event.version}`)),
    items.flatMap(({ id, version }) =>
      Array.from({ length: version }, (_, index) => `${id}/${index + 1}`),
    ),
    String,
  );
}

function checkAttachmentCounts({ items, attachments }: Records): string[] {
  return listDifferences(
    'Attachment count',
    attachments
      .filter(({ parentType }) => parentType === 'mail')
      .map(({ parentId }) => parentId),
    items.flatMap(({ id, attachmentCount }) =>
      Array<string>(attachmentCount).fill(id),
    ),
    String,
  );
}

function checkStatistics({ items, statistics }: Records): string[] {
  function hasRemainder(unitId: string): boolean {
    const stored = statistics.find(({ ownerUnitId }) => ownerUnitId === unitId);
    const remainder = items
      .filter(({ ownerUnitId }) => ownerUnitId === unitId)
      .map(getItemCounters)
      .reduce(subtractCounters, stored?.counters.normal ?? {});
    return Object.keys(remainder).length > 0;
  }
  return removeDuplicates(
    [...items, ...statistics].map(({ ownerUnitId }) => ownerUnitId),
  )
    .filter(hasRemainder)
    .map(unitId => `Statistics differ: unitId=${unitId}`);
}

/** Compares items and forms with every document derived from them, in one snapshot of the database. */
export async function listInconsistencies(
  firestore: Firestore,
): Promise<string[]> {
  const records = await firestore.runTransaction(
    transaction => readRecords(firestore, transaction),
    { readOnly: true },
  );
  return [
    checkDerivedRows,
    checkEvents,
    checkAttachmentCounts,
    checkStatistics,
  ].flatMap(check => check(records));
}
