import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { MailRecord } from '../../../../domain/mail/contracts';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { Skeleton, Stack, Touchable } from '../../../components/ui';
import { usePageImage } from '../../../hooks/usePageImages';
import {
  useViewableRemoteFiles,
  type ViewableFile,
} from '../../../hooks/useViewableFiles';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useLayout } from '../../../theme/useLayout';
import { AttachmentGallery } from '../../files/AttachmentGallery';
import { ViewerModal } from '../../files/ViewerModal';

const A4_ASPECT_RATIO = 210 / 297;
/** A narrow window shows only the top of the page, so that the details below it stay near. */
const CROPPED_ASPECT_RATIO = 6 / 5;

/** Renders nothing if the page can't be loaded. The file's card still opens the viewer, which says why. */
function FirstPage({
  file,
  onPress,
}: {
  file: ViewableFile;
  onPress: () => void;
}) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { data, isPending } = usePageImage(file, 0);
  const image = data?.image;
  if (!image && !isPending) {
    return null;
  }
  const imageAspectRatio = image ? image.width / image.height : A4_ASPECT_RATIO;
  const aspectRatio = Math.max(
    imageAspectRatio,
    isWide ? A4_ASPECT_RATIO : CROPPED_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={t('viewer.pageOfFile', {
        fileName: file.fileName,
        pageNumber: 1,
      })}
      aria-busy={isPending}
      feedback="fade"
      onPress={onPress}
      style={[styles.page, { aspectRatio }]}
    >
      {image ? (
        <Image
          source={{ uri: image.url }}
          style={[styles.image, { aspectRatio: imageAspectRatio }]}
        />
      ) : (
        <Skeleton height="100%" />
      )}
    </Touchable>
  );
}

/** An item's files. For received mail, the first page is readable without a tap. */
export function MailFiles({
  record: { item, attachments },
}: {
  record: MailRecord;
}) {
  const [openFileId, setOpenFileId] = useState<string | null>(null);
  const files = useViewableRemoteFiles(attachments, isRestricted(item));
  const mainFile = item.letter
    ? undefined
    : files.find(file => !file.previewError);
  if (files.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      {mainFile && (
        <FirstPage file={mainFile} onPress={() => setOpenFileId(mainFile.id)} />
      )}
      <AttachmentGallery
        files={attachments}
        isRestricted={isRestricted(item)}
      />
      <ViewerModal
        files={files}
        selectedId={openFileId}
        onSelect={setOpenFileId}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  image: { width: '100%' },
  page: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceAlt,
  },
}));
