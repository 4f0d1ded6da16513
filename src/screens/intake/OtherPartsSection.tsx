import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileLocator } from '../../../domain/files/contracts';
import {
  getMessagePartLinkContract,
  listOtherPartsContract,
} from '../../../domain/intake/contracts';
import type { OtherPart } from '../../../domain/intake/IntakeEntry';
import { TRANSFER_TIMEOUT_MS } from '../../api/timeouts';
import {
  Button,
  ErrorNotice,
  IconButton,
  ListRow,
  Section,
  showToast,
} from '../../components/ui';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormatters } from '../../i18n/useFormatters';
import { getFileLocator } from '../../usecases/files/RemoteFile';
import type { Attachment } from '../../../domain/files/Attachment';

const COLLAPSED_PART_COUNT = 10;

interface OtherPartsSectionProps {
  parts: OtherPart[];
  /** The message from which a part is saved. Null if it isn't available. */
  original: FileLocator | null;
}

function SavePartButton({
  part: { partIndex, fileName },
  original,
}: {
  part: OtherPart;
  original: FileLocator;
}) {
  const { t } = useTranslation('intake');
  const { describeError } = useErrorText();
  const { mutate, isPending } = useShareDownload(getMessagePartLinkContract, {
    onError: error => showToast(describeError(error), 'danger'),
  });
  return (
    <IconButton
      icon="download-outline"
      label={t('parts.save', { fileName })}
      busy={isPending}
      onPress={() => mutate({ ...original, partIndex })}
    />
  );
}

export function OtherPartsSection({ parts, original }: OtherPartsSectionProps) {
  const { t } = useTranslation('intake');
  const { formatFileSize } = useFormatters();
  const [shownCount, setShownCount] = useState(COLLAPSED_PART_COUNT);
  if (parts.length === 0) {
    return null;
  }
  return (
    <Section
      flush
      title={t('parts.title')}
      description={t(original ? 'parts.description' : 'parts.onlyInMailbox')}
    >
      {parts.slice(0, shownCount).map(part => (
        <ListRow
          key={part.partIndex}
          icon={part.reason === 'logo' ? 'image-outline' : 'file-outline'}
          title={part.fileName}
          subtitle={`${formatFileSize(part.sizeBytes)} · ${t(`parts.reason.${part.reason}`)}`}
          trailing={
            original && <SavePartButton part={part} original={original} />
          }
        />
      ))}
      {shownCount < parts.length && (
        <Button
          variant="text"
          label={t('entry.showAll')}
          onPress={() => setShownCount(parts.length)}
        />
      )}
    </Section>
  );
}

/** For Mail Detail: the parts of a registered e-mail that didn't become attachments. */
export function OriginalMessageParts({
  attachments,
}: {
  attachments: Attachment[];
}) {
  const isOnline = useIsOnline();
  const message = attachments.find(
    ({ purpose }) => purpose === 'originalMessage',
  );
  const original = message && isOnline ? getFileLocator(message) : null;
  const {
    data = [],
    error,
    refetch,
  } = useCallableQuery(listOtherPartsContract, original, {
    gcTime: 0,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return (
    <>
      <ErrorNotice error={error} onRetry={refetch} />
      <OtherPartsSection parts={data} original={original} />
    </>
  );
}
