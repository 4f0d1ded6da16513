import { useMemo, useState, type ReactNode } from 'react';
import type { FormAttachment } from '../../../../domain/forms/FormRequest';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { useStableValue } from '../../../hooks/useStableValue';
import type {
  DraftFile,
  DraftWriter,
} from '../../../usecases/forms/DraftWriter';

interface DraftFiles {
  attachments: FormAttachment[];
  /** Picked in this editor or still queued. Some may also be in `attachments` by now. */
  localFiles: DraftFile[];
  addFiles(files: DraftFile[]): void;
}

const [DraftFilesContext, useDraftFiles] =
  createRequiredContext<DraftFiles>('DraftFilesContext');
export { useDraftFiles };

interface DraftFilesProviderProps {
  /** Null in a template's preview, whose files are never saved. */
  writer: DraftWriter | null;
  storedFiles: FormAttachment[];
  children: ReactNode;
}

export function DraftFilesProvider({
  writer,
  storedFiles,
  children,
}: DraftFilesProviderProps) {
  const [localFiles, setLocalFiles] = useState(
    () => writer?.listQueuedFiles() ?? [],
  );
  const attachments = useStableValue(storedFiles);
  const draftFiles = useMemo(
    (): DraftFiles => ({
      attachments,
      localFiles,
      addFiles(files) {
        writer?.addFiles(files);
        setLocalFiles(previousFiles => [...previousFiles, ...files]);
      },
    }),
    [attachments, localFiles, writer],
  );
  return <DraftFilesContext value={draftFiles}>{children}</DraftFilesContext>;
}
