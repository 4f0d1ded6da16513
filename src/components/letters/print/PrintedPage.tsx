import type { Ref } from 'react';
import { View } from 'react-native';
import type { BlockSlice } from '../../../../domain/letters/paginateBlocks';
import type { PrintDocument } from '../../../../domain/letters/PrintDocument';
import { PrintedBlock } from './PrintedBlock';
import {
  formatPageLabel,
  PrintedFooter,
  PrintedHeading,
} from './PrintedLetterhead';
import { usePrintScale } from './printStyles';

interface PrintedPageProps {
  ref: Ref<View>;
  document: PrintDocument;
  pages: BlockSlice[][];
  pageIndex: number;
  onLayout(): void;
}

/** One A4 page. A block that spans pages is laid out whole on each, and clipped between two lines. */
export function PrintedPage({
  ref,
  document,
  pages,
  pageIndex,
  onLayout,
}: PrintedPageProps) {
  const { title, letterhead, blocks } = document;
  const { styles, toPoints } = usePrintScale();

  function renderSlice({ blockIndex, offset, height }: BlockSlice) {
    const block = blocks[blockIndex];
    return (
      <View
        key={blockIndex}
        style={[styles.slice, { height: toPoints(height) }]}
      >
        <View style={[styles.sliceContent, { top: -toPoints(offset) }]}>
          {block && <PrintedBlock block={block} />}
        </View>
      </View>
    );
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.sheet, styles.pageWidth, styles.pageHeight]}
      onLayout={onLayout}
    >
      <View style={styles.content}>
        {pageIndex === 0 && <PrintedHeading letterhead={letterhead} />}
        {pages[pageIndex]?.map(renderSlice)}
      </View>
      <PrintedFooter
        letterhead={letterhead}
        pageLabel={formatPageLabel(title, pageIndex + 1, pages.length)}
      />
    </View>
  );
}
