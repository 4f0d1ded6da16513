import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui';
import type { ScanPage } from '../../repositories/ScanRepository';
import { useAdapters } from '../../services/AdaptersContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RotatedImage } from './RotatedImage';
import type { CameraPreviewState } from './useCameraPreview';

interface ViewfinderProps {
  preview: CameraPreviewState;
  /** Covers the camera, which stays mounted so that it resumes quickly. */
  reviewedPage?: ScanPage;
}

export function Viewfinder({ preview, reviewedPage }: ViewfinderProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { Preview } = useAdapters().camera;
  const styles = useStyles();
  return (
    <>
      {preview.status === 'failed' ? (
        <EmptyState
          icon="camera-off-outline"
          tone="danger"
          title={t('cameraFailed.title')}
          message={t('cameraFailed.message')}
          action={{
            label: t('common:actions.retry'),
            onPress: preview.restartCamera,
          }}
        />
      ) : (
        <Preview {...preview.previewProps} />
      )}
      {reviewedPage && (
        <View
          accessible
          role="img"
          aria-label={t('scannedPage')}
          style={[StyleSheet.absoluteFill, styles.page]}
        >
          <RotatedImage
            key={reviewedPage.id}
            uri={reviewedPage.image.uri}
            rotation={reviewedPage.rotation}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  page: { padding: spacing.smd, backgroundColor: colors.mediaBackground },
}));
