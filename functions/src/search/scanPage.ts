import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/common/DomainError';
import {
  SEARCH_PAGE_SIZE,
  type ResultPage,
} from '../../../domain/search/contracts';
import { decryptText, encryptText } from '../runtime/encryption';
import type { Services } from '../runtime/Services';

export const READ_BUDGET = 500;
/** One more than a page, to learn whether another page follows. */
const BATCH_SIZE = SEARCH_PAGE_SIZE + 1;

export interface Scan<Document> {
  query: Query<Document>;
  /** Ties, or all documents if this is omitted, are ordered by id. */
  order?: { field: string; direction: 'asc' | 'desc' };
  /** The conditions that `query` may not express. */
  isMatch(document: Document): boolean;
}

/** Binds a cursor to its sort order. */
function getCursorPurpose(scan: Scan<unknown>): string {
  return `cursor:${scan.order?.field ?? 'id'}`;
}

/** Encrypted, because the last document scanned may be one that the caller can't read. */
function encodeCursor<Document>(
  { settings }: Services,
  scan: Scan<Document>,
  snapshot: QueryDocumentSnapshot<Document>,
): string {
  const values = scan.order
    ? [snapshot.get(scan.order.field), snapshot.id]
    : [snapshot.id];
  return encryptText(settings, getCursorPurpose(scan), JSON.stringify(values));
}

function decodeCursor<Document>(
  { settings }: Services,
  scan: Scan<Document>,
  cursor: string,
): unknown[] {
  const json = decryptText(settings, getCursorPurpose(scan), cursor);
  if (json === null) {
    throw new DomainError('common.invalidInput', { field: 'cursor' });
  }
  return JSON.parse(json) as unknown[];
}

function orderQuery<Document>({
  query,
  order,
}: Scan<Document>): Query<Document> {
  return order
    ? query
        .orderBy(order.field, order.direction)
        .orderBy(FieldPath.documentId(), order.direction)
    : query.orderBy(FieldPath.documentId());
}

/** Reads on from `cursor` until a page is full, the query ends or READ_BUDGET documents are read. */
export async function scanPage<Document>(
  services: Services,
  scan: Scan<Document>,
  cursor: string | null,
): Promise<ResultPage<Document>> {
  const orderedQuery = orderQuery(scan).limit(BATCH_SIZE);
  const rows: Document[] = [];
  let query = cursor
    ? orderedQuery.startAfter(...decodeCursor(services, scan, cursor))
    : orderedQuery;
  let lastScanned: QueryDocumentSnapshot<Document> | null = null;
  const getNextCursor = () =>
    lastScanned ? encodeCursor(services, scan, lastScanned) : null;

  for (let readCount = 0; readCount < READ_BUDGET; readCount += BATCH_SIZE) {
    const { docs } = await query.get();
    for (const snapshot of docs) {
      const document = snapshot.data();
      if (scan.isMatch(document)) {
        if (rows.length === SEARCH_PAGE_SIZE) {
          return {
            rows,
            nextCursor: getNextCursor(),
            isBudgetExhausted: false,
          };
        }
        rows.push(document);
      }
      lastScanned = snapshot;
    }
    if (docs.length < BATCH_SIZE) {
      return { rows, nextCursor: null, isBudgetExhausted: false };
    }
    query = orderedQuery.startAfter(lastScanned);
  }
  return {
    rows,
    nextCursor: getNextCursor(),
    isBudgetExhausted: rows.length < SEARCH_PAGE_SIZE,
  };
}
