import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { importScanBatchContract } from '../../../domain/intake/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import { useAdapters } from '../../services/AdaptersContext';
import { uploadFile } from '../../usecases/files/uploadFile';
import { useCommand } from '../useCommand';
import { useFileServices } from '../useFileServices';

/** Picks a file, uploads it and hands it to the server. The mutation gives false if the user cancels the picker. */
export function useImportBatch() {
  const { filePicker } = useAdapters();
  const services = useFileServices();
  const command = useCommand(importScanBatchContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const [progress, setProgress] = useState(0);

  async function importBatch(siteId: string): Promise<boolean> {
    setProgress(0);
    const [file] = await filePicker.pickFiles({
      category: 'attachment',
      allowMultiple: false,
    });
    if (!file) {
      return false;
    }
    try {
      const upload = await uploadFile(services, file, {
        kind: 'scanBatch',
        onProgress: setProgress,
      });
      await command.mutateAsync({ siteId, upload });
      return true;
    } finally {
      // The picker made this copy. The user's own file stays where it was.
      await services.fileSystem.remove(file.uri);
    }
  }

  return { ...useMutation({ mutationFn: importBatch }), progress };
}
