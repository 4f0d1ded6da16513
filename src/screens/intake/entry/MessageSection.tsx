import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeDuplicates } from '../../../../domain/common/arrays';
import { truncateText } from '../../../../domain/intake/describeEntry';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';
import {
  Button,
  ErrorNotice,
  IconButton,
  LabelValue,
  Section,
  Text,
} from '../../../components/ui';
import { useFileServices } from '../../../hooks/useFileServices';
import {
  getFileLocator,
  type RemoteFile,
} from '../../../usecases/files/RemoteFile';
import { shareRemoteFile } from '../../../usecases/files/shareFile';
import { OtherPartsSection } from '../OtherPartsSection';

const COLLAPSED_TEXT_LENGTH = 320;

interface MessageSectionProps {
  entry: IntakeEntry;
  /** Shows only the start of a long text at first. */
  isCollapsible?: boolean;
}

/** The message as plain text, so nothing remote is ever loaded, and its parts that aren't attachments. */
export function MessageSection({
  entry,
  isCollapsible = false,
}: MessageSectionProps) {
  const { t } = useTranslation('intake');
  const services = useFileServices();
  const sharing = useMutation({
    mutationFn: (file: RemoteFile) => shareRemoteFile(services, file),
  });
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const { body, correspondentName, correspondentEmail } = entry.draft;
  const original: RemoteFile | null = entry.originalMessage && {
    ...entry.originalMessage,
    parentType: 'intake',
    parentId: entry.id,
  };
  const shownText =
    body && isCollapsed ? truncateText(body, COLLAPSED_TEXT_LENGTH) : body;

  const saveButton = original && (
    <IconButton
      icon="download-outline"
      label={t('entry.saveOriginal')}
      busy={sharing.isPending}
      onPress={() => sharing.mutate(original)}
    />
  );
  return (
    <>
      <Section title={t('entry.message')} action={saveButton}>
        <ErrorNotice error={sharing.error} />
        {correspondentEmail ? (
          <LabelValue
            label={t('entry.from')}
            value={removeDuplicates([
              correspondentName,
              correspondentEmail,
            ]).join('\n')}
          />
        ) : null}
        <Text selectable color={body ? 'primary' : 'muted'}>
          {shownText ?? t('entry.noText')}
        </Text>
        {shownText !== body && (
          <Button
            variant="text"
            label={t('entry.showAll')}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </Section>
      <OtherPartsSection
        parts={entry.otherParts}
        original={original && getFileLocator(original)}
      />
    </>
  );
}
