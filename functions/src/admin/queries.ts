import { FieldPath, type Query } from 'firebase-admin/firestore';
import { hasEverySite } from '../../../domain/admin/adminScope';
import {
  AUDIT_ENTRIES,
  type AuditEntry,
} from '../../../domain/admin/AuditEntry';
import {
  countOpenWorkContract,
  listAuditEntriesContract,
} from '../../../domain/admin/contracts';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import { splitIntoChunks } from '../../../domain/common/arrays';
import { DomainError } from '../../../domain/common/DomainError';
import { SITES } from '../../../domain/organisation/Site';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import type { CallContext } from '../runtime/Services';
import { countDocuments } from './createOrganisationDraft';
import { getScopeQuery } from './reorganiseJob';

const AUDIT_PAGE_SIZE = 20;

export const countOpenWork = defineCallable(
  countOpenWorkContract,
  { roles: ['admin'] },
  async (context, { userId }) => {
    const user = await context.directory.getUser(userId);
    if (!hasEverySite(context.caller, user.siteIds)) {
      throw new DomainError('admin.outsideOwnSites');
    }
    const [mailCount, approvalCount] = await Promise.all([
      countDocuments(
        getScopeQuery(context, {
          type: 'mail',
          field: 'assigneeId',
          ids: [userId],
          isOpenOnly: true,
        }),
      ),
      countDocuments(
        getScopeQuery(context, { type: 'approvals', approverKeys: [userId] }),
      ),
    ]);
    return { mailCount, approvalCount };
  },
);

async function listVisibleEntryQueries({
  firestore,
  caller,
}: CallContext): Promise<Query<AuditEntry>[]> {
  const entries = getCollection(firestore, AUDIT_ENTRIES);
  const siteCount = await countDocuments(getCollection(firestore, SITES));
  return caller.siteIds.length === siteCount
    ? [entries]
    : splitIntoChunks(caller.siteIds, MAX_DISJUNCTION_COUNT).map(siteIds =>
        entries.where('siteIds', 'array-contains-any', siteIds),
      );
}

export const listAuditEntries = defineCallable(
  listAuditEntriesContract,
  { roles: ['admin'] },
  async (context, { after }) => {
    const queries = await listVisibleEntryQueries(context);
    const pages = await Promise.all(
      queries.map(query => {
        const page = query
          .orderBy('at', 'desc')
          .orderBy(FieldPath.documentId(), 'desc')
          .limit(AUDIT_PAGE_SIZE + 1);
        return listDocuments(
          after ? page.startAfter(after.at, after.id) : page,
        );
      }),
    );
    const entriesById = new Map(pages.flat().map(entry => [entry.id, entry]));
    const entries = [...entriesById.values()].sort(
      (a, b) => b.at - a.at || (a.id < b.id ? 1 : -1),
    );
    return {
      entries: entries.slice(0, AUDIT_PAGE_SIZE),
      hasMore: entries.length > AUDIT_PAGE_SIZE,
    };
  },
);
