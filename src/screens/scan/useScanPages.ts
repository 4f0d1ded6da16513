import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import {
  ScanRepository,
  type ScanPage,
} from '../../repositories/ScanRepository';
import { useAdapters } from '../../services/AdaptersContext';
import type { CameraHandle } from '../../services/Camera';
import type { LocalFile } from '../../services/LocalFile';
import { capturePage } from '../../usecases/scan/capturePage';
import { putPage } from '../../usecases/scan/editPages';
import {
  exportScan,
  ScanTooLargeError,
  type ExportOptions,
} from '../../usecases/scan/exportScan';

type Operation = 'load' | 'capture' | 'edit' | 'export';

export type ScanPages = ReturnType<typeof useScanPages>;

/** The stored pages and their operations. Each operation resolves to whether it succeeded. */
export function useScanPages(onExported: (files: LocalFile[]) => void) {
  const { t } = useTranslation('scan');
  const adapters = useAdapters();
  const userId = useSession().user.id;
  const repository = useMemo(
    () => new ScanRepository(adapters, userId),
    [adapters, userId],
  );
  const [pages, setPages] = useState<readonly ScanPage[]>([]);
  const [isRecovered, setIsRecovered] = useState(false);
  const [operation, setOperation] = useState<Operation | null>('load');
  const [failure, setFailure] = useState<Operation | 'tooLarge' | null>(null);
  const [exportProgress, setExportProgress] = useState(0);
  const isRunning = useRef(false);

  useEffect(() => {
    repository
      .loadPages()
      .then(storedPages => {
        setPages(storedPages);
        setIsRecovered(storedPages.length > 0);
      })
      .catch(() => setFailure('load'))
      .finally(() => setOperation(null));
  }, [repository]);

  async function runOperation(name: Operation, action: () => Promise<void>) {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setOperation(name);
    setFailure(null);
    try {
      await action();
      return true;
    } catch (error) {
      setFailure(error instanceof ScanTooLargeError ? 'tooLarge' : name);
      return false;
    } finally {
      isRunning.current = false;
      setOperation(null);
    }
  }

  async function savePages(nextPages: readonly ScanPage[]) {
    await repository.savePages(nextPages);
    setPages(nextPages);
    setIsRecovered(false);
  }

  return {
    pages,
    operation,
    failure,
    exportProgress,
    /** The pages come from a scan that was interrupted. */
    isRecovered,
    keepRecoveredPages: () => setIsRecovered(false),
    updatePages: (nextPages: readonly ScanPage[]) =>
      runOperation('edit', () => savePages(nextPages)),
    capturePageAt: (index: number, camera: CameraHandle) =>
      runOperation('capture', async () => {
        const page = await capturePage(adapters, repository, camera);
        await savePages(putPage(pages, index, page));
      }),
    exportPages: (format: ExportOptions['format']) =>
      runOperation('export', async () => {
        setExportProgress(0);
        const timestamp = lightFormat(new Date(), 'yyyy-MM-dd HH-mm-ss');
        const files = await exportScan(adapters, pages, {
          format,
          baseName: t('fileName', { timestamp }),
          onProgress: setExportProgress,
        });
        await repository.savePages([]);
        onExported(files);
      }),
  };
}
