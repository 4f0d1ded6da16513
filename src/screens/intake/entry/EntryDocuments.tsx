import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';
import { useEntryText } from '../../../components/intake/useEntryText';
import {
  EmptyState,
  Screen,
  ScrollArea,
  SegmentedControl,
} from '../../../components/ui';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { RemoteFile } from '../../../usecases/files/RemoteFile';
import { AttachmentGallery } from '../../files/AttachmentGallery';
import { FileViewer } from '../../files/FileViewer';
import { MessageSection } from './MessageSection';

/** Any entry may yet be registered as restricted, so its pages stay off the device's disk. */
function getViewerProps({ id, files }: IntakeEntry) {
  return {
    isRestricted: true,
    files: files.map((file): RemoteFile => ({
      ...file,
      parentType: 'intake',
      parentId: id,
    })),
  };
}

function hasMessage({
  draft,
  originalMessage,
  otherParts,
}: IntakeEntry): boolean {
  return (
    draft.body !== null || originalMessage !== null || otherParts.length > 0
  );
}

/** For a narrow window, above the form. */
export function DocumentSections({ entry }: { entry: IntakeEntry }) {
  return (
    <>
      <AttachmentGallery {...getViewerProps(entry)} />
      {hasMessage(entry) && <MessageSection entry={entry} isCollapsible />}
    </>
  );
}

/** For a wide window, beside the form. */
export function DocumentPane({ entry }: { entry: IntakeEntry }) {
  const { t } = useTranslation('intake');
  const styles = useStyles();
  const { getTitle } = useEntryText();
  const { files, otherParts } = entry;
  const [tab, setTab] = useState(files.length > 0 ? 'files' : 'message');
  const unattachedCount = otherParts.filter(
    ({ reason }) => reason !== 'logo',
  ).length;
  return (
    <Screen compact scroll={false} title={getTitle(entry)}>
      {files.length > 0 && hasMessage(entry) && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={getTitle(entry)}
            options={[
              { value: 'files', label: t('entry.files'), count: files.length },
              {
                value: 'message',
                label: t(
                  unattachedCount > 0
                    ? 'entry.messageAndParts'
                    : 'entry.message',
                ),
              },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'files' ? (
        <FileViewer {...getViewerProps(entry)} />
      ) : (
        <ScrollArea>
          {hasMessage(entry) ? (
            <MessageSection entry={entry} />
          ) : (
            <EmptyState icon="file-hidden" title={t('entry.nothingToShow')} />
          )}
        </ScrollArea>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
