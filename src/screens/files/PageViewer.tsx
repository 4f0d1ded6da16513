import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toErrorDetails } from '../../../domain/common/DomainError';
import {
  buildPageHtml,
  type PageTransform,
} from '../../components/media/buildPageHtml';
import { ViewerToolbar } from '../../components/media/ViewerToolbar';
import {
  EmptyState,
  ErrorNotice,
  IconButton,
  Spinner,
  Stack,
  type ButtonProps,
} from '../../components/ui';
import { usePageImage } from '../../hooks/usePageImages';
import type { ViewableFile } from '../../hooks/useViewableFiles';
import { useErrorText } from '../../i18n/useErrorText';
import { useAdapters } from '../../services/AdaptersContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { ThumbnailStrip } from './ThumbnailStrip';

interface PageContentProps {
  fileName: string;
  pageIndex: number;
  page: ReturnType<typeof usePageImage>;
  transform: PageTransform;
  shareAction: ButtonProps | undefined;
}

function PageContent({
  fileName,
  pageIndex,
  page,
  transform,
  shareAction,
}: PageContentProps) {
  const { t } = useTranslation(['files', 'common']);
  const { describeCode } = useErrorText();
  const { DocumentView } = useAdapters();
  const { colors } = useTheme();

  if (page.data?.image) {
    return (
      <DocumentView
        html={buildPageHtml(page.data.image, transform, colors.surfaceAlt)}
        accessibilityLabel={t('viewer.pageOfFile', {
          fileName,
          pageNumber: pageIndex + 1,
        })}
      />
    );
  }
  if (page.isFetching) {
    return (
      <Stack fill justify="center">
        <Spinner size="large" />
      </Stack>
    );
  }
  const error = page.error && toErrorDetails(page.error);
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => page.refetch(),
  };
  return (
    <EmptyState
      icon="file-eye-outline"
      title={t('viewer.noPreview')}
      message={
        error
          ? describeCode(error.code, { ...error.params, fileName })
          : t('viewer.pageFailed')
      }
      action={error?.code === 'common.unavailable' ? retryAction : shareAction}
    />
  );
}

/** One file's pages with their controls. It fills its parent, and needs `file.id` as its key. */
export function PageViewer({ file }: { file: ViewableFile }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const [pageCount, setPageCount] = useState(file.pageCount ?? 0);
  const [transform, setTransform] = useState<PageTransform>({
    zoom: 1,
    rotation: 0,
  });
  const page = usePageImage(file, pageIndex);
  const sharing = useMutation({ mutationFn: file.shareOriginal });

  if (page.data && page.data.pageCount !== pageCount) {
    setPageCount(page.data.pageCount);
  }

  const shareAction = file.shareOriginal && {
    icon: 'share-variant-outline' as const,
    label: t('viewer.share'),
    busy: sharing.isPending,
    onPress: () => sharing.mutate(),
  };
  return (
    <View style={styles.viewer}>
      <PageContent
        fileName={file.fileName}
        pageIndex={pageIndex}
        page={page}
        transform={transform}
        shareAction={shareAction}
      />
      <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
        <ErrorNotice error={sharing.error} />
        {pageCount > 1 && (
          <ThumbnailStrip
            file={file}
            pageCount={pageCount}
            selectedIndex={pageIndex}
            onSelect={setPageIndex}
          />
        )}
        {pageCount > 0 && (
          <ViewerToolbar
            pageIndex={pageIndex}
            pageCount={pageCount}
            onPageChange={setPageIndex}
            transform={transform}
            onTransformChange={setTransform}
          >
            {shareAction && <IconButton {...shareAction} />}
          </ViewerToolbar>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceAlt },
  controls: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
