import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitIntoChunks } from '../../../../domain/common/arrays';
import type { BatchLayout } from '../../../../domain/intake/batchLayout';
import {
  applyPageAction,
  dropBlankPages,
  listKeptBlankPages,
} from '../../../../domain/intake/pageActions';
import type { BatchPage } from '../../../../domain/intake/ScanBatch';
import { Button, Sheet } from '../../../components/ui';
import type { PageSource } from '../../../usecases/files/PageSource';
import type { GridRow } from './buildGridRows';
import { PageGrid } from './PageGrid';

interface BlankPagesSheetProps {
  layout: BatchLayout;
  source: PageSource;
  onConfirm(pages: BatchPage[]): void;
  onClose(): void;
}

/** Shows the pages that look blank before any is dropped. A tap spares one. */
export function BlankPagesSheet({
  layout,
  source,
  onConfirm,
  onClose,
}: BlankPagesSheetProps) {
  const { t } = useTranslation('intake');
  const [pages, setPages] = useState(() => dropBlankPages(layout));
  const isDropped = (pageIndex: number) => pages[pageIndex]?.isDropped ?? false;
  const blankPages = listKeptBlankPages(layout);
  const count = blankPages.filter(page => isDropped(page.pageIndex)).length;
  const buildRows = (columnCount: number) =>
    splitIntoChunks(blankPages, columnCount).map(
      (rowPages, index): GridRow => ({
        key: String(index),
        kind: 'pages',
        pages: rowPages,
      }),
    );
  return (
    <Sheet
      visible
      scroll={false}
      title={t('batch.blankTitle')}
      subtitle={t('batch.blankHint')}
      footer={
        <Button
          label={t('batch.dropBlankPages', { count })}
          disabled={count === 0}
          onPress={() => onConfirm(pages)}
        />
      }
      onClose={onClose}
    >
      <PageGrid
        role="checkbox"
        source={source}
        buildRows={buildRows}
        isSelected={isDropped}
        onSelect={pageIndex =>
          setPages(
            applyPageAction(
              pages,
              pageIndex,
              isDropped(pageIndex) ? 'keep' : 'drop',
            ),
          )
        }
      />
    </Sheet>
  );
}
