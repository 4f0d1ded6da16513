import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { PrintDocument } from '../../../../domain/letters/PrintDocument';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { PrintedBlock } from './PrintedBlock';
import { PrintedFooter, PrintedHeading } from './PrintedLetterhead';
import {
  createPrintScale,
  PAGE_HEIGHT_DOTS,
  PAGE_WIDTH_DOTS,
  PrintScaleContext,
} from './printStyles';

/** Below this width a page in true proportions is unreadable, so the text reflows at REFLOW_POINTS_PER_DOT. */
const MIN_PROPORTIONAL_WIDTH = 520;
const REFLOW_POINTS_PER_DOT = 0.28;

interface PrintPreviewProps {
  document: PrintDocument;
  /** Makes a short document as tall as an A4 page, where the width allows true proportions. */
  isFullPage?: boolean;
}

/** Shows `document` as one continuous sheet, as wide as its parent. */
export function PrintPreview({
  document,
  isFullPage = false,
}: PrintPreviewProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const isReflowed = width < MIN_PROPORTIONAL_WIDTH;
  const pointsPerDot = isReflowed
    ? REFLOW_POINTS_PER_DOT
    : width / PAGE_WIDTH_DOTS;
  const scale = useMemo(
    () => createPrintScale(pointsPerDot, isReflowed ? 'reflowed' : 'preview'),
    [pointsPerDot, isReflowed],
  );
  const minHeight =
    isFullPage && !isReflowed ? scale.toPoints(PAGE_HEIGHT_DOTS) : undefined;

  return (
    <View
      style={[
        isReflowed ? styles.reflowedSheet : scale.styles.sheet,
        styles.frame,
        { minHeight },
      ]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <PrintScaleContext value={scale}>
        <View style={scale.styles.content}>
          <PrintedHeading letterhead={document.letterhead} />
          {document.blocks.map((block, index) => (
            <PrintedBlock key={index} block={block} />
          ))}
        </View>
        <PrintedFooter letterhead={document.letterhead} />
      </PrintScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.sm,
  },
  reflowedSheet: { backgroundColor: colors.paper, padding: spacing.md },
}));
