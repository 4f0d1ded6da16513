import type { z } from 'zod';
import type { AuditRecord } from '../../../domain/admin/AuditEntry';
import type { importInputSchema } from '../../../domain/admin/contracts';
import {
  applyRows,
  type RowResult,
} from '../../../domain/admin/import/applyRows';
import type { RowOutcome } from '../../../domain/admin/import/ImportReport';
import {
  parseTable,
  TABLE_FORMATS,
} from '../../../domain/admin/import/parseTable';
import type { ParsedTable } from '../../../domain/admin/import/TableFormat';
import type { OrganisationDraft } from '../../../domain/admin/OrganisationDraft';
import { isPresent } from '../../../domain/common/arrays';
import { readStagedUpload } from '../files/readStagedUpload';
import { retryOnContention } from '../runtime/contention';
import type { WorkContext } from '../runtime/Services';
import { decodeCsvFile } from './decodeCsvFile';
import { OrganisationWriter } from './OrganisationWriter';

const COMMIT_DOCUMENT_COUNT = 500;
/** A search token costs about 350 bytes with its index entries, which count towards a commit's 10 MiB. */
const COMMIT_TOKEN_COUNT = 20_000;
/** Stored documents are read ahead for this many rows, and read again after contention. */
const PRELOADED_ROW_COUNT = 25_000;

export type ImportInput = z.output<typeof importInputSchema> & {
  actorId: string;
};

function isCommitFull(draft: OrganisationDraft): boolean {
  const tokenCount = draft.users
    .listChangedDocuments()
    .reduce((count, user) => count + user.nameTokens.length, 0);
  return (
    draft.changeCount >= COMMIT_DOCUMENT_COUNT ||
    tokenCount >= COMMIT_TOKEN_COUNT
  );
}

/** Applies a staged file range by range. It parses the file once, and keeps its draft until a commit fails. */
export class TableImporter {
  private writer: OrganisationWriter | null = null;

  private constructor(
    private readonly context: WorkContext,
    private readonly input: ImportInput,
    readonly table: ParsedTable<unknown>,
  ) {}

  static async open(
    context: WorkContext,
    input: ImportInput,
  ): Promise<TableImporter> {
    const content = await readStagedUpload(
      context,
      input.actorId,
      input.upload,
      'csvImport',
    );
    const table = parseTable(TABLE_FORMATS[input.kind], decodeCsvFile(content));
    return new TableImporter(context, input, table);
  }

  /** After contention with another admin, only the rows that were not committed are applied again. */
  importRange(startIndex: number, endIndex: number): Promise<RowOutcome[]> {
    const outcomesByRowNumber = new Map<number, RowOutcome>();
    return retryOnContention(this.context, async () => {
      const writer = this.writer ?? (await this.openWriter(startIndex));
      this.writer = null;
      const pendingResults: RowResult[] = [];
      const commitPendingRows = async () => {
        const results = pendingResults.splice(0);
        await this.commitResults(writer, results);
        results.forEach(({ row }) =>
          outcomesByRowNumber.set(row.rowNumber, row),
        );
      };

      const rows = this.table.rows
        .slice(startIndex, endIndex)
        .filter(row => !outcomesByRowNumber.has(row.rowNumber));
      const refusals = await applyRows(
        writer.draft,
        TABLE_FORMATS[this.input.kind],
        rows,
        async result => {
          pendingResults.push(result);
          if (isCommitFull(writer.draft)) {
            await commitPendingRows();
          }
        },
      );
      await commitPendingRows();
      this.writer = writer;
      return [...outcomesByRowNumber.values(), ...refusals];
    });
  }

  private async openWriter(startIndex: number): Promise<OrganisationWriter> {
    const writer = await OrganisationWriter.open(
      this.context,
      this.input.actorId,
    );
    const upcomingRows = this.table.rows.slice(
      startIndex,
      startIndex + PRELOADED_ROW_COUNT,
    );
    await TABLE_FORMATS[this.input.kind].preloadDocuments(
      writer.draft,
      upcomingRows.map(row => row.values),
    );
    return writer;
  }

  private async commitResults(
    writer: OrganisationWriter,
    results: RowResult[],
  ): Promise<void> {
    const { kind, upload, isDryRun } = this.input;
    if (isDryRun || writer.draft.changeCount === 0) {
      writer.draft.takeChanges();
      return;
    }
    const records: AuditRecord[] = results
      .map(({ record }) => record)
      .filter(isPresent);
    const addedLabels = results
      .filter(({ row }) => row.outcome === 'added')
      .map(({ row }) => row.label);
    if (addedLabels.length > 0) {
      records.push({
        action: `${kind}Imported`,
        subjectName: upload.fileName,
        siteIds: (await writer.draft.getCaller()).siteIds,
        changes: [{ field: 'added', before: null, after: addedLabels }],
      });
    }
    await writer.commitChanges(records);
  }
}
