import { useTranslation } from 'react-i18next';
import type { StoredFile } from '../../../domain/files/StoredFile';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton, Row, Stack, Text, Touchable } from '../ui';
import { Thumbnail } from './Thumbnail';

const PREVIEW_ERROR_ICONS = {
  'files.needsPassword': 'file-lock-outline',
  'files.damaged': 'file-alert-outline',
  'files.noPreview': 'file-outline',
} as const;

interface FileCardProps {
  file: Pick<StoredFile, 'fileName' | 'sizeBytes'> & Partial<StoredFile>;
  thumbnailUrl: string | undefined;
  onOpen(): void;
  /** A removable card is compact, for use in a form. */
  onRemove?(): void;
}

export function FileCard({
  file,
  thumbnailUrl,
  onOpen,
  onRemove,
}: FileCardProps) {
  const { t } = useTranslation('files');
  const { formatFileSize } = useFormatters();
  const styles = useStyles();
  const { fileName, sizeBytes, pageCount, previewError } = file;
  const details = [
    pageCount && t('pageCount', { count: pageCount }),
    formatFileSize(sizeBytes),
  ];
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable
        aria-label={t('open', { fileName })}
        style={styles.target}
        onPress={onOpen}
      >
        <Thumbnail
          url={thumbnailUrl}
          icon={previewError ? PREVIEW_ERROR_ICONS[previewError] : undefined}
          style={onRemove ? styles.smallThumbnail : styles.largeThumbnail}
        />
        <Stack fill gap="xxs">
          <Text variant="label" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          color="muted"
          label={t('field.remove', { fileName })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.sm,
  },
  smallThumbnail: { width: sizes.avatar },
  largeThumbnail: { width: 2 * sizes.avatar },
}));
