import { useRef, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type {
  MeasuredBlock,
  PageMetrics,
} from '../../../../domain/letters/paginateBlocks';
import type { PrintDocument } from '../../../../domain/letters/PrintDocument';
import { PrintedBlock } from './PrintedBlock';
import {
  formatPageLabel,
  PrintedFooter,
  PrintedHeading,
} from './PrintedLetterhead';
import { PrintedText } from './PrintedText';
import { PRINTABLE_HEIGHT_DOTS, usePrintScale } from './printStyles';

/** Platforms round line heights differently, so the real one is measured on sample lines. */
const SAMPLE_LINE_COUNT = 20;
const SAMPLE_TEXT = Array(SAMPLE_LINE_COUNT).fill('X').join('\n');
const WIDEST_PAGE_NUMBER = 999;

/** In dots. */
export interface PrintMeasurements {
  blocks: MeasuredBlock[];
  metrics: PageMetrics;
}

interface PrintMeasurerProps {
  document: PrintDocument;
  onMeasured(measurements: Promise<PrintMeasurements>): void;
}

/** Lays out `document` on one endless page, and reports the height of each part. */
export function PrintMeasurer({ document, onMeasured }: PrintMeasurerProps) {
  const { title, letterhead, blocks } = document;
  const { styles } = usePrintScale();
  const viewsByKey = useRef(new Map<string | number, View | null>()).current;

  const renderPart = (key: string | number, part: ReactNode) => (
    <View
      key={key}
      collapsable={false}
      ref={view => {
        viewsByKey.set(key, view);
      }}
    >
      {part}
    </View>
  );

  const measureHeight = (key: string | number) =>
    new Promise<number>(resolve =>
      viewsByKey
        .get(key)
        ?.measure((_x, _y, _width, height) =>
          resolve(PixelRatio.getPixelSizeForLayoutSize(height)),
        ),
    );

  async function measureParts(): Promise<PrintMeasurements> {
    return {
      blocks: await Promise.all(
        blocks.map(async (block, index) => ({
          ...block,
          height: await measureHeight(index),
        })),
      ),
      metrics: {
        headingHeight: await measureHeight('heading'),
        contentHeight: PRINTABLE_HEIGHT_DOTS - (await measureHeight('footer')),
        lineHeight: Math.round(
          (await measureHeight('sample')) / SAMPLE_LINE_COUNT,
        ),
      },
    };
  }

  const pageLabel = formatPageLabel(
    title,
    WIDEST_PAGE_NUMBER,
    WIDEST_PAGE_NUMBER,
  );
  return (
    <View
      style={[styles.sheet, styles.pageWidth]}
      onLayout={() => onMeasured(measureParts())}
    >
      {renderPart('sample', <PrintedText text={SAMPLE_TEXT} />)}
      {renderPart('heading', <PrintedHeading letterhead={letterhead} />)}
      {renderPart(
        'footer',
        <PrintedFooter letterhead={letterhead} pageLabel={pageLabel} />,
      )}
      {blocks.map((block, index) =>
        renderPart(index, <PrintedBlock block={block} />),
      )}
    </View>
  );
}
