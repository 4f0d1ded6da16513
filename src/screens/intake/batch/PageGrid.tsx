import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LetterPage } from '../../../../domain/intake/batchLayout';
import {
  PageTile,
  type PageTileProps,
} from '../../../components/intake/PageTile';
import { Chip, Notice, PagedList, Row, Text } from '../../../components/ui';
import { useThumbnail } from '../../../hooks/usePageImages';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useLayout } from '../../../theme/useLayout';
import type { PageSource } from '../../../usecases/files/PageSource';
import type { GridRow } from './buildGridRows';

interface PageGridProps {
  role: PageTileProps['role'];
  source: PageSource;
  header?: ReactElement;
  buildRows(columnCount: number): GridRow[];
  isSelected(pageIndex: number): boolean;
  onSelect(pageIndex: number): void;
}

function LoadedPageTile({
  page,
  source,
  role,
  isSelected,
  onSelect,
}: { page: LetterPage } & Omit<PageGridProps, 'buildRows' | 'header'>) {
  const { pageIndex } = page;
  return (
    <PageTile
      page={page}
      pageIndex={pageIndex}
      thumbnailUrl={useThumbnail(source, pageIndex)}
      role={role}
      isSelected={isSelected(pageIndex)}
      onPress={() => onSelect(pageIndex)}
    />
  );
}

export function PageGrid({ buildRows, header, ...tileProps }: PageGridProps) {
  const { t } = useTranslation('intake');
  const styles = useStyles();
  const { sizes } = useTheme();
  const columnCount = useLayout().width > sizes.dialog ? 5 : 3;

  function renderRow(row: GridRow) {
    switch (row.kind) {
      case 'registered':
        return (
          <Notice
            tone="neutral"
            icon="lock-outline"
            message={t('batch.registeredPages')}
          />
        );
      case 'letter':
        return (
          <Row justify="space-between" style={styles.heading}>
            <Text role="heading" variant="bodyStrong">
              {t('batch.letter', { letterNumber: row.letterNumber })}
            </Text>
            <Chip label={t('pageCount', { count: row.pageCount })} />
          </Row>
        );
      case 'pages':
        return (
          <View style={styles.pages}>
            {row.pages.map(page => (
              <View
                key={page.pageIndex}
                style={{ width: `${100 / columnCount}%` }}
              >
                <LoadedPageTile page={page} {...tileProps} />
              </View>
            ))}
          </View>
        );
    }
  }

  return (
    <PagedList
      list={{ items: buildRows(columnCount), isLoading: false }}
      header={header}
      getKey={row => row.key}
      renderItem={renderRow}
      empty={{
        icon: 'content-cut',
        title: t('tray.splitting', { fileName: tileProps.source.fileName }),
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  heading: {
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  pages: { flexDirection: 'row' },
}));
