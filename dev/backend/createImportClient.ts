import {
  exportTableContract,
  startImportContract,
} from '../../domain/admin/contracts';
import type {
  ImportReport,
  TableKind,
} from '../../domain/admin/import/ImportReport';
import { DomainError } from '../../domain/common/DomainError';
import { JOBS } from '../../domain/common/Job';
import type { Caller } from './createFunctionsClient';
import { stageUpload } from './stageUpload';
import type { Backend } from './startBackend';

/** Shorthands for the CSV import and export. */
export function createImportClient(backend: Backend) {
  async function startImport(
    caller: Caller,
    kind: TableKind,
    text: string,
    { isDryRun = false } = {},
  ): Promise<string> {
    const file = { fileName: `${kind}.csv`, content: Buffer.from(text) };
    const upload = await stageUpload(backend, caller, file, 'csvImport');
    return (
      await backend.call(caller, startImportContract, {
        kind,
        upload,
        isDryRun,
      })
    ).jobId;
  }

  return {
    startImport,
    /** Waits for the job, and throws its error if it fails. */
    async importTable(
      ...parameters: Parameters<typeof startImport>
    ): Promise<ImportReport> {
      const jobId = await startImport(...parameters);
      await backend.waitForJobs();
      const { error, result } = await backend.getDocument(JOBS, jobId);
      if (error) {
        throw new DomainError(error.code, error.params);
      }
      return result as ImportReport;
    },
    async exportTable(caller: Caller, kind: TableKind): Promise<string> {
      const { url } = await backend.call(caller, exportTableContract, { kind });
      return (await fetch(url)).text();
    },
  };
}
