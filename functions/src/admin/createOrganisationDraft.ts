import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { v4 as uuidV4 } from 'uuid';
import type { TableSource } from '../../../domain/admin/DraftTable';
import {
  OrganisationDraft,
  type OrganisationSource,
} from '../../../domain/admin/OrganisationDraft';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import { splitIntoChunks } from '../../../domain/common/arrays';
import type { Collection } from '../../../domain/common/collection';
import { COUNTERS } from '../../../domain/common/reference';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from '../runtime/collections';
import type { WorkContext } from '../runtime/Services';

const MAX_CONCURRENT_QUERY_COUNT = 16;
/** A range read is used while it returns at most this many documents for each key. */
const MAX_RANGE_OVERREAD_FACTOR = 4;

export async function countDocuments(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

async function hasDocuments(query: Query<unknown>): Promise<boolean> {
  return !(await query.select().limit(1).get()).empty;
}

/** Reads dense keys as one range, and sparse keys with `in` queries. */
async function listByKeys<Document>(
  query: Query<Document>,
  field: string,
  keys: string[],
): Promise<Document[]> {
  if (keys.length > MAX_DISJUNCTION_COUNT) {
    // Firestore orders strings by their UTF-8 bytes.
    const sortedKeys = [...keys].sort((a, b) =>
      Buffer.compare(Buffer.from(a), Buffer.from(b)),
    );
    const range = query
      .orderBy(field)
      .startAt(sortedKeys[0])
      .endAt(sortedKeys.at(-1));
    const rangeCount = await countDocuments(range);
    if (rangeCount <= keys.length * MAX_RANGE_OVERREAD_FACTOR) {
      return rangeCount === 0 ? [] : listDocuments(range);
    }
  }
  const limit = pLimit(MAX_CONCURRENT_QUERY_COUNT);
  const pages = await Promise.all(
    splitIntoChunks(keys, MAX_DISJUNCTION_COUNT).map(chunk =>
      limit(() => listDocuments(query.where(field, 'in', chunk))),
    ),
  );
  return pages.flat();
}

function createSource({
  firestore,
  reader,
  directory,
}: WorkContext): OrganisationSource {
  function createTableSource<Document>(
    collection: Collection<Document>,
    keyField: keyof Document & string,
  ): TableSource<Document> {
    return {
      getById: id => reader.get(collection, id),
      listByKeys: keys =>
        listByKeys(getCollection(firestore, collection), keyField, keys),
    };
  }
  const units = getCollection(firestore, UNITS);
  return {
    sites: createTableSource(SITES, 'code'),
    units: createTableSource(UNITS, 'sortName'),
    users: createTableSource(USERS, 'email'),
    listSubtree: unitId =>
      listDocuments(units.where('path', 'array-contains', unitId)),
    listMembers: unitId =>
      listDocuments(
        getCollection(firestore, USERS).where('unitId', '==', unitId),
      ),
    listActiveAdmins: directory.listActiveAdmins,
    countSites: () => countDocuments(getCollection(firestore, SITES)),
    isSiteCodeUsed: code =>
      hasDocuments(
        getCollection(firestore, COUNTERS).where('siteCode', '==', code),
      ),
    listSiteUnits: siteId => listDocuments(units.where('siteId', '==', siteId)),
    hasOpenMail: unitId =>
      hasDocuments(
        getCollection(firestore, MAIL_ITEMS)
          .where('ownerUnitId', '==', unitId)
          .where('closedAt', '==', null),
      ),
  };
}

export function createOrganisationDraft(
  context: WorkContext,
  callerId: string,
): OrganisationDraft {
  return new OrganisationDraft(createSource(context), callerId, () => uuidV4());
}
