import { useState } from 'react';
import { useViewableRemoteFiles } from '../../hooks/useViewableFiles';
import type { RemoteFile } from '../../usecases/files/RemoteFile';
import { FileSetViewer } from './FileSetViewer';

export interface RemoteFilesProps {
  files: readonly RemoteFile[];
  /** Keeps the pages off the device's disk. */
  isRestricted: boolean;
}

/** Shows stored files in a pane. It fills its parent. */
export function FileViewer({ files, isRestricted }: RemoteFilesProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const viewableFiles = useViewableRemoteFiles(files, isRestricted);
  return (
    <FileSetViewer
      files={viewableFiles}
      selectedId={selectedId}
      onSelect={setSelectedId}
    />
  );
}
