import { useMemo, useState } from 'react';
import { useSession } from '../context/SessionContext';
import { createPageImageCache } from '../repositories/pageImageCache';
import type { LocalFile } from '../services/LocalFile';
import { createLocalPageSource } from '../usecases/files/createLocalPageSource';
import { createRemotePageSource } from '../usecases/files/createRemotePageSource';
import type { PageSource } from '../usecases/files/PageSource';
import type { RemoteFile } from '../usecases/files/RemoteFile';
import { shareRemoteFile } from '../usecases/files/shareFile';
import { useFileServices } from './useFileServices';
import { useStableValue } from './useStableValue';

export interface ViewableFile extends PageSource {
  /** Absent until the first page of a local file has loaded. */
  pageCount?: number;
  shareOriginal?(): Promise<void>;
}

export function useViewableRemoteFiles(
  files: readonly RemoteFile[],
  isRestricted: boolean,
): (RemoteFile & ViewableFile)[] {
  const services = useFileServices();
  const userId = useSession().user.id;
  const stableFiles = useStableValue(files);
  const cache = useMemo(
    () => createPageImageCache(services.fileSystem, userId),
    [services, userId],
  );

  return useMemo(
    () =>
      stableFiles.map(file => ({
        ...file,
        ...createRemotePageSource(
          services.api,
          isRestricted ? null : cache,
          file,
        ),
        shareOriginal: () => shareRemoteFile(services, file),
      })),
    [services, cache, stableFiles, isRestricted],
  );
}

/** Keeps one source for each URI, so that no file is staged twice. */
export function useViewableLocalFiles(
  files: readonly LocalFile[],
): (LocalFile & ViewableFile)[] {
  const services = useFileServices();
  const [sourcesByUri] = useState(() => new Map<string, PageSource>());
  return files.map(file => {
    const source =
      sourcesByUri.get(file.uri) ?? createLocalPageSource(services, file);
    sourcesByUri.set(file.uri, source);
    return { ...file, ...source };
  });
}
