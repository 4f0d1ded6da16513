import { useMemo, useState, type ReactNode } from 'react';
import { MAX_ATTACHMENT_COUNT } from '../../../../domain/files/StagedUpload';
import type { FormAttachment } from '../../../../domain/forms/FormRequest';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { useSession } from '../../../context/SessionContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { buildDraftAttachmentsQuery } from '../../../repositories/formsRepository';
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
  children: ReactNode;
}

export function DraftFilesProvider({
  writer,
  children,
}: DraftFilesProviderProps) {
  const { user } = useSession();
  const [localFiles, setLocalFiles] = useState(
    () => writer?.listQueuedFiles() ?? [],
  );
  const { data: attachments } = useLiveQuery(
    writer && buildDraftAttachmentsQuery(user.id, writer.formId),
    { limit: MAX_ATTACHMENT_COUNT, isCached: true },
  );
  const draftFiles = useMemo(
    (): DraftFiles => ({
      attachments: attachments ?? [],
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
