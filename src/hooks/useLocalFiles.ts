import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../services/AdaptersContext';
import type { LocalFile } from '../services/LocalFile';
import { removeTemporaryFiles } from '../usecases/files/removeTemporaryFiles';

/** The files of a form that keeps no draft. They may be restricted, so unmounting removes the temporary ones. */
export function useLocalFiles(initialFiles: LocalFile[] = []) {
  const { fileSystem } = useAdapters();
  const [files, setFiles] = useState(initialFiles);
  const removeFiles = useEffectEvent(() => {
    removeTemporaryFiles(fileSystem, files);
  });
  useEffect(() => () => removeFiles(), []);
  return [files, setFiles] as const;
}
