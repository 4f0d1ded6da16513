import { useState } from 'react';
import { FileCard } from '../../components/media/FileCard';
import { Columns } from '../../components/ui';
import { useOfflinePages, useThumbnail } from '../../hooks/usePageImages';
import {
  useViewableRemoteFiles,
  type ViewableFile,
} from '../../hooks/useViewableFiles';
import type { RemoteFile } from '../../usecases/files/RemoteFile';
import type { RemoteFilesProps } from './FileViewer';
import { ViewerModal } from './ViewerModal';

interface GalleryCardProps {
  file: RemoteFile & ViewableFile;
  isRestricted: boolean;
  onOpen(): void;
  onRemove?(): void;
}

function GalleryCard({ file, isRestricted, ...handlers }: GalleryCardProps) {
  const thumbnailUrl = useThumbnail(file, 0);
  useOfflinePages(file, {
    enabled: !isRestricted && thumbnailUrl !== undefined,
  });
  return <FileCard file={file} thumbnailUrl={thumbnailUrl} {...handlers} />;
}

interface AttachmentGalleryProps extends RemoteFilesProps {
  onRemove?(fileId: string): void;
}

/** A card for each stored file. A tap opens the viewer. */
export function AttachmentGallery({
  files,
  isRestricted,
  onRemove,
}: AttachmentGalleryProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const viewableFiles = useViewableRemoteFiles(files, isRestricted);
  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <Columns minColumnWidth={260}>
        {viewableFiles.map(file => (
          <GalleryCard
            key={file.id}
            file={file}
            isRestricted={isRestricted}
            onOpen={() => setOpenId(file.id)}
            onRemove={onRemove && (() => onRemove(file.id))}
          />
        ))}
      </Columns>
      <ViewerModal
        files={viewableFiles}
        selectedId={openId}
        onSelect={setOpenId}
      />
    </>
  );
}
