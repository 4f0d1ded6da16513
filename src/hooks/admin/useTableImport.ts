import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { startImportContract } from '../../../domain/admin/contracts';
import type {
  ImportReport,
  TableKind,
} from '../../../domain/admin/import/ImportReport';
import { useApi } from '../../context/ApiContext';
import { useAdapters } from '../../services/AdaptersContext';
import type { LocalFile } from '../../services/LocalFile';
import { uploadFile } from '../../usecases/files/uploadFile';
import { useCommand } from '../useCommand';
import { useFileServices } from '../useFileServices';
import { useJob } from '../useJob';

/** The steps of an import: choose a file, upload it, read the dry run's report, then apply it. */
export function useTableImport(kind: TableKind) {
  const api = useApi();
  const services = useFileServices();
  const { filePicker } = useAdapters();
  const startImport = useCommand(startImportContract);
  const startDryRun = useMutation({
    mutationFn: async (file: LocalFile) => {
      const upload = await uploadFile(services, file, {
        kind: 'csvImport',
      }).finally(() => services.fileSystem.remove(file.uri));
      const { jobId } = await api.call(startImportContract, {
        commandId: createUuid(),
        kind,
        upload,
        isDryRun: true,
      });
      return { upload, jobId };
    },
  });
  const chooseFile = useMutation({
    mutationFn: () =>
      filePicker.pickFiles({ category: 'csv', allowMultiple: false }),
    onSuccess: ([file]) => {
      if (file) {
        startImport.reset();
        startDryRun.mutate(file);
      }
    },
  });
  const dryRun = useJob<ImportReport>(startDryRun.data?.jobId ?? null);
  const importRun = useJob<ImportReport>(startImport.data?.jobId ?? null);

  return {
    fileName: startDryRun.variables?.fileName ?? null,
    isChecking: startDryRun.isPending || dryRun.isRunning,
    error:
      chooseFile.error ??
      startDryRun.error ??
      dryRun.error ??
      startImport.error,
    dryRunReport: startImport.isSuccess ? null : (dryRun.job?.result ?? null),
    isStarting: startImport.isPending,
    importJobId: startImport.data?.jobId ?? null,
    finalReport: importRun.job?.result ?? null,
    chooseFile: () => chooseFile.mutate(),
    applyFile() {
      if (startDryRun.data) {
        startImport.mutate({
          kind,
          upload: startDryRun.data.upload,
          isDryRun: false,
        });
      }
    },
    resetImport() {
      [chooseFile, startDryRun, startImport].forEach(mutation =>
        mutation.reset(),
      );
    },
  };
}
