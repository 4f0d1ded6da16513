import { useTranslation } from 'react-i18next';
import { buildPageHtml } from '../../../components/media/buildPageHtml';
import { EmptyState, ErrorState, Spinner, Stack } from '../../../components/ui';
import { usePageImage } from '../../../hooks/usePageImages';
import { useAdapters } from '../../../services/AdaptersContext';
import { useTheme } from '../../../theme/ThemeProvider';
import type { PageSource } from '../../../usecases/files/PageSource';

interface PagePreviewProps {
  source: PageSource;
  pageIndex: number;
  quarterTurns: number;
}

export function PagePreview({
  source,
  pageIndex,
  quarterTurns,
}: PagePreviewProps) {
  const { t } = useTranslation(['intake', 'files']);
  const { DocumentView } = useAdapters();
  const { colors } = useTheme();
  const { data, error, refetch } = usePageImage(source, pageIndex);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <Stack fill justify="center">
        <Spinner size="large" />
      </Stack>
    );
  }
  if (!data.image) {
    return (
      <EmptyState icon="file-eye-outline" title={t('files:viewer.noPreview')} />
    );
  }
  return (
    <DocumentView
      html={buildPageHtml(
        data.image,
        { zoom: 1, rotation: quarterTurns * 90 },
        colors.surfaceAlt,
      )}
      accessibilityLabel={t('batch.page', { pageNumber: pageIndex + 1 })}
    />
  );
}
