import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PrintBlock } from '../../../../domain/letters/PrintDocument';
import { PrintedText } from './PrintedText';
import {
  DOTS_PER_MILLIMETRE,
  LINE_HEIGHT_DOTS,
  usePrintScale,
} from './printStyles';

function PrintedRow({ cells, hasRule }: Extract<PrintBlock, { kind: 'row' }>) {
  const { styles, mode } = usePrintScale();
  // A ruled row is part of a table, so it keeps its columns at any width.
  const isStacked = mode === 'reflowed' && !hasRule;
  return (
    <View>
      <View style={isStacked ? styles.stackedRow : styles.row}>
        {cells.map(({ text, style, align, flex = 1 }, index) => (
          <View key={index} style={!isStacked && { flex }}>
            <PrintedText
              text={text}
              variant={style}
              align={isStacked ? undefined : align}
            />
          </View>
        ))}
      </View>
      {hasRule && <View style={styles.rule} />}
    </View>
  );
}

export function PrintedBlock({ block }: { block: PrintBlock }) {
  const { styles, toPoints } = usePrintScale();
  switch (block.kind) {
    case 'text':
      return (
        <PrintedText
          text={block.text}
          variant={block.style}
          align={block.align}
        />
      );
    case 'title':
      return (
        <PrintedText text={block.text} variant="title" align={block.align} />
      );
    case 'row':
      return <PrintedRow {...block} />;
    case 'space':
      return (
        <View
          style={{ height: toPoints(block.lineCount * LINE_HEIGHT_DOTS) }}
        />
      );
    case 'graphic': {
      const size = toPoints(block.sizeMillimetres * DOTS_PER_MILLIMETRE);
      return (
        <View style={styles.graphic}>
          <Svg
            width={size}
            height={size}
            viewBox={`0 0 ${block.viewBoxSize} ${block.viewBoxSize}`}
          >
            <Path d={block.path} />
          </Svg>
        </View>
      );
    }
    case 'pageBreak':
      return null;
  }
}
