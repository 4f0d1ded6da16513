import { createContext, useContext } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { lightTheme } from '../../../theme/theme';

// Lengths are in dots of a 300 dpi page.
export const PAGE_WIDTH_DOTS = 2_480;
export const PAGE_HEIGHT_DOTS = 3_508;
export const LINE_HEIGHT_DOTS = 72;
export const DOTS_PER_MILLIMETRE = 300 / 25.4;
const SIDE_MARGIN_DOTS = 280;
const TOP_MARGIN_DOTS = 216;
const BOTTOM_MARGIN_DOTS = 144;
export const PRINTABLE_HEIGHT_DOTS =
  PAGE_HEIGHT_DOTS - TOP_MARGIN_DOTS - BOTTOM_MARGIN_DOTS;

// Paper looks the same in every theme.
const { colors } = lightTheme;

/** `reflowed` is a preview too narrow for the page's proportions. */
type PrintMode = 'capture' | 'preview' | 'reflowed';

export function createPrintScale(pointsPerDot: number, mode: PrintMode) {
  const toPoints = (dots: number) => dots * pointsPerDot;
  const createTextStyle = (
    fontSizeDots: number,
    lineHeightDots: number,
    color: string,
  ) => ({
    fontSize: toPoints(fontSizeDots),
    lineHeight: toPoints(lineHeightDots),
    includeFontPadding: false,
    color,
  });
  const styles = StyleSheet.create({
    body: createTextStyle(46, LINE_HEIGHT_DOTS, colors.ink),
    strong: createTextStyle(46, LINE_HEIGHT_DOTS, colors.ink),
    muted: createTextStyle(40, LINE_HEIGHT_DOTS, colors.inkMuted),
    title: createTextStyle(68, 108, colors.ink),
    small: createTextStyle(36, 60, colors.inkMuted),
    sheet: {
      backgroundColor: colors.paper,
      paddingHorizontal: toPoints(SIDE_MARGIN_DOTS),
      paddingTop: toPoints(TOP_MARGIN_DOTS),
      paddingBottom: toPoints(BOTTOM_MARGIN_DOTS),
    },
    pageWidth: { width: toPoints(PAGE_WIDTH_DOTS) },
    pageHeight: { height: toPoints(PAGE_HEIGHT_DOTS) },
    content: { flexGrow: 1 },
    stackedRow: { rowGap: toPoints(LINE_HEIGHT_DOTS / 2) },
    row: { flexDirection: 'row', columnGap: toPoints(48) },
    rule: {
      height: toPoints(3),
      marginTop: toPoints(15),
      marginBottom: toPoints(15),
      backgroundColor: colors.borderStrong,
    },
    headingRule: {
      height: toPoints(6),
      marginTop: toPoints(36),
      marginBottom: toPoints(78),
      backgroundColor: colors.brand,
    },
    footer: { paddingTop: toPoints(LINE_HEIGHT_DOTS) },
    graphic: { alignItems: 'center' },
    slice: { overflow: 'hidden' },
    sliceContent: { position: 'absolute', start: 0, end: 0 },
  });
  return { toPoints, mode, styles };
}

type PrintScale = ReturnType<typeof createPrintScale>;

/** One dot is one physical pixel, because Android captures a view at its laid-out size. */
export const PrintScaleContext = createContext<PrintScale>(
  createPrintScale(1 / PixelRatio.get(), 'capture'),
);

export function usePrintScale(): PrintScale {
  return useContext(PrintScaleContext);
}
