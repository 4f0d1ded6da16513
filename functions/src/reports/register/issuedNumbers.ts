import type { Firestore, Query } from 'firebase-admin/firestore';
import { sumBy } from '../../../../domain/common/arrays';
import {
  addCalendarDays,
  getDateInTimeZone,
} from '../../../../domain/common/calendar';
import type { Collection } from '../../../../domain/common/collection';
import { getCounterId } from '../../../../domain/common/reference';
import {
  CANCELLED_REFERENCES,
  MAIL_ITEMS,
  type CancelledReference,
  type MailItem,
} from '../../../../domain/mail/MailItem';
import {
  MAX_REGISTER_LINE_COUNT,
  type RegisterScope,
} from '../../../../domain/reports/contracts';
import { getCollection } from '../../runtime/collections';
import { getStartOfDay } from '../../runtime/getStartOfDay';

/** Sorts after the hyphen that follows the year in a reference. */
const REFERENCE_UPPER_BOUND = '~';

const ITEM_FIELDS = [
  'reference',
  'createdAt',
  'createdByName',
  'siteId',
  'confidentiality',
  'status',
  'direction',
  'receivedAt',
  'dispatch',
  'letterDate',
  'channel',
  'correspondentName',
  'correspondentOrg',
  'sendingUnitName',
  'subject',
  'externalRef',
  'ownerUnitName',
] as const;

export type RegisteredItem = Pick<MailItem, (typeof ITEM_FIELDS)[number]>;
export type IssuedNumber = RegisteredItem | CancelledReference;
export type NumberCursor = Pick<IssuedNumber, 'reference' | 'createdAt'>;

/** Matches on the reference, which names the issuing site, so a forwarded item stays in its first register. */
function buildQuery<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  {
    siteCode,
    direction,
    fromDate,
    toDate,
    timeZone,
    requestedAt,
  }: RegisterScope,
): Query<Document> {
  const getSeriesPrefix = (date: string) =>
    getCounterId({ direction, siteCode, year: Number(date.slice(0, 4)) });
  const hasPeriodEnded = toDate < getDateInTimeZone(requestedAt, timeZone);
  const endsAt = hasPeriodEnded
    ? getStartOfDay(addCalendarDays(toDate, 1), timeZone)
    : requestedAt + 1;
  return getCollection(firestore, collection)
    .where('reference', '>', getSeriesPrefix(fromDate))
    .where('reference', '<', getSeriesPrefix(toDate) + REFERENCE_UPPER_BOUND)
    .where('createdAt', '>=', getStartOfDay(fromDate, timeZone))
    .where('createdAt', '<', endsAt)
    .orderBy('reference')
    .orderBy('createdAt');
}

/** Exact up to `MAX_REGISTER_LINE_COUNT`. It stops counting soon after. */
export async function countIssuedNumbers(
  firestore: Firestore,
  scope: RegisterScope,
): Promise<number> {
  const snapshots = await Promise.all(
    [MAIL_ITEMS, CANCELLED_REFERENCES].map(collection =>
      buildQuery<unknown>(firestore, collection, scope)
        .limit(MAX_REGISTER_LINE_COUNT + 1)
        .count()
        .get(),
    ),
  );
  return sumBy(snapshots, snapshot => snapshot.data().count);
}

/** The next `maxCount` numbers after `cursor`, in order. */
export function listIssuedNumbers(
  firestore: Firestore,
  scope: RegisterScope,
  cursor: NumberCursor | null,
  maxCount: number,
): Promise<IssuedNumber[]> {
  const limitToPage = <Document>(query: Query<Document>) =>
    (cursor
      ? query.startAfter(cursor.reference, cursor.createdAt)
      : query
    ).limit(maxCount);
  const items = buildQuery(firestore, MAIL_ITEMS, scope).select(
    ...ITEM_FIELDS,
  ) as Query<RegisteredItem>;
  const cancellations = buildQuery(firestore, CANCELLED_REFERENCES, scope);

  // One snapshot for both queries, so that an item deleted meanwhile is in exactly one of them.
  return firestore.runTransaction(
    async transaction => {
      const [itemPage, cancellationPage] = await Promise.all([
        transaction.get(limitToPage(items)),
        transaction.get(limitToPage(cancellations)),
      ]);
      return [...itemPage.docs, ...cancellationPage.docs]
        .map(document => document.data())
        .sort((first, second) => (first.reference < second.reference ? -1 : 1))
        .slice(0, maxCount);
    },
    { readOnly: true },
  );
}
