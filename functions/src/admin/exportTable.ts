import { FieldPath } from 'firebase-admin/firestore';
import { exportTableContract } from '../../../domain/admin/contracts';
import type { TableKind } from '../../../domain/admin/import/ImportReport';
import { TABLE_FORMATS } from '../../../domain/admin/import/parseTable';
import {
  formatUnitReference,
  type ExportNames,
} from '../../../domain/admin/import/references';
import { formatSiteRow } from '../../../domain/admin/import/sitesFormat';
import { formatUnitRow } from '../../../domain/admin/import/unitsFormat';
import { formatUserRow } from '../../../domain/admin/import/usersFormat';
import type { Collection } from '../../../domain/common/collection';
import { CSV_MIME, writeCsv } from '../../../domain/csv/writeCsv';
import type { Directory } from '../../../domain/organisation/Directory';
import type { Searchable } from '../../../domain/organisation/Searchable';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { createDownloadLink, storeTemporaryFile } from '../files/storedFiles';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import type { CallContext } from '../runtime/Services';

const PAGE_SIZE = 5_000;

type ExportRow = Record<string, string>;

function createExportNames(directory: Directory): ExportNames {
  const getSiteCode = async (siteId: string) =>
    (await directory.getSite(siteId)).code;
  return {
    getSiteCode,
    getEmail: async userId =>
      userId ? (await directory.getUser(userId)).email : '',
    async getUnitReference(unitId) {
      const unit = unitId ? await directory.getUnit(unitId) : null;
      return unit
        ? formatUnitReference(await getSiteCode(unit.siteId), unit.name)
        : '';
    },
  };
}

/** The documents at the caller's sites, in name order. Only one page of documents is held at a time. */
async function formatDocuments<Document extends Searchable & { id: string }>(
  { firestore, directory, caller }: CallContext,
  collection: Collection<Document>,
  listSiteIds: (document: Document) => string[],
  formatRow: (
    document: Document,
    names: ExportNames,
  ) => ExportRow | Promise<ExportRow>,
): Promise<ExportRow[]> {
  const names = createExportNames(directory);
  const query = getCollection(firestore, collection)
    .orderBy('sortName')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const rows: ExportRow[] = [];
  let last: Document | undefined;
  do {
    const page: Document[] = await listDocuments(
      last ? query.startAfter(last.sortName, last.id) : query,
    );
    const visibleDocuments = page.filter(document =>
      listSiteIds(document).some(id => caller.siteIds.includes(id)),
    );
    rows.push(
      ...(await Promise.all(
        visibleDocuments.map(document => formatRow(document, names)),
      )),
    );
    last = page[PAGE_SIZE - 1];
  } while (last);
  return rows;
}

const ROW_READERS: Record<
  TableKind,
  (context: CallContext) => Promise<ExportRow[]>
> = {
  sites: context =>
    formatDocuments(context, SITES, site => [site.id], formatSiteRow),
  units: context =>
    formatDocuments(context, UNITS, unit => [unit.siteId], formatUnitRow),
  users: context =>
    formatDocuments(context, USERS, user => user.siteIds, formatUserRow),
};

export const exportTable = defineCallable(
  exportTableContract,
  { roles: ['admin'], profile: 'compute' },
  async (context, { kind }) => {
    const columns = Object.keys(TABLE_FORMATS[kind].layout.aliases);
    const rows = await ROW_READERS[kind](context);
    const text = writeCsv(
      columns,
      rows.map(row => columns.map(column => row[column] ?? '')),
    );
    const file = await storeTemporaryFile(context, {
      fileName: `${kind}.csv`,
      mime: CSV_MIME,
      content: Buffer.from(text),
    });
    return createDownloadLink(context, file);
  },
);
