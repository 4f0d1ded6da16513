import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

interface ColumnsProps {
  /** At the default text size. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Puts its children in equal columns, and wraps those that don't fit. */
export function Columns({ minColumnWidth = 220, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}
          >
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
