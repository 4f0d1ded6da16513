import type { PrintBlock } from './PrintDocument';

/** The fewest lines of a split block on either side of a page boundary. */
const MIN_SPLIT_LINE_COUNT = 2;

export interface MeasuredBlock extends Pick<
  PrintBlock,
  'kind' | 'keepWithNext'
> {
  height: number;
}

/** All lengths share one unit. */
export interface PageMetrics {
  contentHeight: number;
  /** The part of the first page's `contentHeight` that the letterhead takes. */
  headingHeight: number;
  lineHeight: number;
}

/** The vertical range of a block that appears on one page. */
export interface BlockSlice {
  blockIndex: number;
  offset: number;
  height: number;
}

/** The largest height, up to `availableHeight`, at which `height` of a block can be cut between lines. */
function getSplitHeight(
  block: MeasuredBlock,
  height: number,
  availableHeight: number,
  lineHeight: number,
): number {
  if (block.kind !== 'text' && block.kind !== 'row') {
    return 0;
  }
  const lineCount = Math.min(
    Math.floor(availableHeight / lineHeight),
    Math.round(height / lineHeight) - MIN_SPLIT_LINE_COUNT,
  );
  return lineCount >= MIN_SPLIT_LINE_COUNT ? lineCount * lineHeight : 0;
}

/** The height that must stay free after the block at `blockIndex` for the blocks that it is kept with. */
function getReservedHeight(
  blocks: MeasuredBlock[],
  blockIndex: number,
  { lineHeight, contentHeight }: PageMetrics,
): number {
  let reservedHeight = 0;
  for (let index = blockIndex; blocks[index]?.keepWithNext; index += 1) {
    const next = blocks[index + 1];
    if (!next) {
      break;
    }
    const startHeight = getSplitHeight(
      next,
      next.height,
      MIN_SPLIT_LINE_COUNT * lineHeight,
      lineHeight,
    );
    reservedHeight += startHeight || next.height;
    if (startHeight > 0) {
      break;
    }
  }
  // A group that would leave half a page empty is not kept together.
  return reservedHeight > contentHeight / 2 ? 0 : reservedHeight;
}

/** Distributes blocks over pages. A block is cut only at a multiple of `lineHeight`. */
export function paginateBlocks(
  blocks: MeasuredBlock[],
  metrics: PageMetrics,
): BlockSlice[][] {
  const { contentHeight, headingHeight, lineHeight } = metrics;
  const pages: BlockSlice[][] = [];
  let slices: BlockSlice[] = [];
  let usedHeight = headingHeight;

  function finishPage(): void {
    pages.push(slices);
    slices = [];
    usedHeight = 0;
  }

  function addSlice(slice: BlockSlice): void {
    slices.push(slice);
    usedHeight += slice.height;
  }

  function addContent(block: MeasuredBlock, blockIndex: number): void {
    const reservedHeight = getReservedHeight(blocks, blockIndex, metrics);
    let offset = 0;
    while (
      usedHeight + block.height - offset + reservedHeight >
      contentHeight
    ) {
      const height = getSplitHeight(
        block,
        block.height - offset,
        contentHeight - usedHeight,
        lineHeight,
      );
      if (height > 0) {
        addSlice({ blockIndex, offset, height });
        offset += height;
      } else if (usedHeight === 0) {
        break;
      }
      finishPage();
    }
    addSlice({ blockIndex, offset, height: block.height - offset });
  }

  blocks.forEach((block, blockIndex) => {
    if (block.kind === 'pageBreak') {
      finishPage();
    } else if (block.kind === 'space') {
      // A space is truncated at the end of a page, so it never opens the next.
      const height = Math.min(
        block.height,
        Math.max(0, contentHeight - usedHeight),
      );
      addSlice({ blockIndex, offset: 0, height });
    } else {
      addContent(block, blockIndex);
    }
  });
  if (usedHeight > 0 || pages.length === 0) {
    finishPage();
  }
  return pages;
}
