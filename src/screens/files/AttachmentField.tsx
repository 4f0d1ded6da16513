import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '../../../domain/common/DomainError';
import { BYTES_PER_MEGABYTE } from '../../../domain/files/limits';
import { selectAttachments } from '../../../domain/files/selectAttachments';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../../domain/files/StagedUpload';
import { FileCard } from '../../components/media/FileCard';
import {
  Button,
  Field,
  Notice,
  Row,
  Stack,
  type FieldProps,
} from '../../components/ui';
import { useThumbnail } from '../../hooks/usePageImages';
import {
  useViewableLocalFiles,
  type ViewableFile,
} from '../../hooks/useViewableFiles';
import { useErrorText } from '../../i18n/useErrorText';
import { useAdapters } from '../../services/AdaptersContext';
import type { LocalFile } from '../../services/LocalFile';
import { findDeviceImage } from '../../usecases/files/createLocalPageSource';
import { removeTemporaryFiles } from '../../usecases/files/removeTemporaryFiles';
import { ScanModal } from '../scan/ScanModal';
import { ViewerModal } from './ViewerModal';

interface LocalFileCardProps {
  file: LocalFile & ViewableFile;
  onOpen(): void;
  onRemove(): void;
}

function LocalFileCard({ file, ...handlers }: LocalFileCardProps) {
  // A thumbnail alone is not worth staging a PDF or TIFF file.
  const thumbnailUrl = useThumbnail(file, 0, {
    enabled: findDeviceImage(file) !== null,
  });
  return <FileCard file={file} thumbnailUrl={thumbnailUrl} {...handlers} />;
}

interface AttachmentFieldProps extends Partial<FieldProps> {
  files: readonly LocalFile[];
  onChange(files: LocalFile[]): void;
  /** The limit for `files`. Lower it by the number of files that the item has already. */
  maxCount?: number;
  /** Shown above `files`, such as the item's stored files. */
  children?: ReactNode;
}

export function AttachmentField({
  files,
  onChange,
  maxCount = MAX_ATTACHMENT_COUNT,
  children,
  ...fieldProps
}: AttachmentFieldProps) {
  const { t } = useTranslation('files');
  const { describeDetails } = useErrorText();
  const { filePicker, fileSystem, photoLibrary } = useAdapters();
  const viewableFiles = useViewableLocalFiles(files);
  const [refusals, setRefusals] = useState<ErrorDetails[]>([]);
  const [isScanning, setIsScanning] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const remainingCount = maxCount - files.length;
  // At the limit the pickers still open, so that the refusal can name the file.
  const pickLimit = Math.max(1, remainingCount);

  function addFiles(candidates: LocalFile[]): void {
    const selection = selectAttachments(candidates, remainingCount);
    setIsScanning(false);
    setRefusals(selection.refusals);
    removeTemporaryFiles(
      fileSystem,
      candidates.filter(file => !selection.accepted.includes(file)),
    );
    if (selection.accepted.length > 0) {
      onChange([...files, ...selection.accepted]);
    }
  }

  function removeFile(file: LocalFile): void {
    setRefusals([]);
    onChange(files.filter(({ uri }) => uri !== file.uri));
    removeTemporaryFiles(fileSystem, [file]);
  }

  const picking = useMutation({
    mutationFn: (source: 'photos' | 'files') =>
      source === 'photos'
        ? photoLibrary.pickPhotos({ maxCount: pickLimit })
        : filePicker.pickFiles({ category: 'attachment', allowMultiple: true }),
    onSuccess: addFiles,
  });

  return (
    <Field
      label={t('field.label')}
      hint={t(remainingCount > 0 ? 'field.hint' : 'field.full', {
        maxMegabytes: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE,
      })}
      {...fieldProps}
    >
      <Stack gap="sm">
        {children}
        {viewableFiles.map(file => (
          <LocalFileCard
            key={file.id}
            file={file}
            onOpen={() => setOpenId(file.id)}
            onRemove={() => removeFile(file)}
          />
        ))}
        <Row wrap gap="sm">
          <Button
            grow
            variant="outline"
            icon="line-scan"
            label={t('field.scan')}
            disabled={remainingCount <= 0}
            onPress={() => setIsScanning(true)}
          />
          <Button
            grow
            variant="outline"
            icon="paperclip"
            label={t('field.file')}
            onPress={() => picking.mutate('files')}
          />
          <Button
            grow
            variant="outline"
            icon="image-outline"
            label={t('field.photoLibrary')}
            onPress={() => picking.mutate('photos')}
          />
        </Row>
        {picking.isError && (
          <Notice tone="danger" message={t('field.pickFailed')} />
        )}
        {refusals.length > 0 && (
          <Notice
            tone="danger"
            title={t('field.refusedTitle', { count: refusals.length })}
            message={refusals.map(describeDetails).join('\n')}
          />
        )}
      </Stack>
      {isScanning && (
        <ScanModal
          maxFileCount={remainingCount}
          onDone={addFiles}
          onClose={() => setIsScanning(false)}
        />
      )}
      <ViewerModal
        files={viewableFiles}
        selectedId={openId}
        onSelect={setOpenId}
      />
    </Field>
  );
}
