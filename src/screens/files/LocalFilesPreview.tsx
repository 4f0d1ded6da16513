import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import { useViewableLocalFiles } from '../../hooks/useViewableFiles';
import type { LocalFile } from '../../services/LocalFile';
import { FileSetViewer } from './FileSetViewer';

/** Shows a form's files in the pane beside it. It fills its parent. */
export function LocalFilesPreview({ files }: { files: readonly LocalFile[] }) {
  const { t } = useTranslation('files');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const viewableFiles = useViewableLocalFiles(files);
  if (files.length === 0) {
    return (
      <EmptyState
        icon="line-scan"
        title={t('viewer.emptyTitle')}
        message={t('viewer.emptyMessage')}
      />
    );
  }
  return (
    <FileSetViewer
      files={viewableFiles}
      selectedId={selectedId}
      onSelect={setSelectedId}
    />
  );
}
