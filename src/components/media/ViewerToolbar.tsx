import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton, Row, Text } from '../ui';
import type { PageTransform } from './buildPageHtml';

const ZOOM_STEP = 0.5;
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;

interface ViewerToolbarProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  transform: PageTransform;
  onTransformChange(transform: PageTransform): void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ViewerToolbar({
  pageIndex,
  pageCount,
  onPageChange,
  transform,
  onTransformChange,
  children,
}: ViewerToolbarProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { zoom, rotation } = transform;
  return (
    <Row
      wrap
      gap="xxs"
      justify={pageCount > 1 ? 'space-between' : 'center'}
      style={styles.toolbar}
    >
      {pageCount > 1 && (
        <Row gap="xxs">
          <IconButton
            icon="chevron-left"
            label={t('viewer.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
          <Text variant="label" aria-live="polite">
            {t('viewer.position', { pageNumber: pageIndex + 1, pageCount })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('viewer.nextPage')}
            disabled={pageIndex === pageCount - 1}
            onPress={() => onPageChange(pageIndex + 1)}
          />
        </Row>
      )}
      <Row gap="xxs">
        <IconButton
          icon="magnify-minus-outline"
          label={t('viewer.zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() =>
            onTransformChange({ rotation, zoom: zoom - ZOOM_STEP })
          }
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('viewer.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() =>
            onTransformChange({ rotation, zoom: zoom + ZOOM_STEP })
          }
        />
        <IconButton
          icon="rotate-right"
          label={t('viewer.rotate')}
          onPress={() =>
            onTransformChange({ zoom, rotation: (rotation + 90) % 360 })
          }
        />
        {children}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
