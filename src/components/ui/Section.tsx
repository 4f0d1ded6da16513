import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  description?: string;
  /** Shown at the end of the title. */
  action?: ReactNode;
  /** Lets rows that have their own padding reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({
  title,
  description,
  action,
  flush = false,
  style,
  children,
}: SectionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, !flush && styles.padded, style]}>
      {title ? (
        <Row style={flush && styles.flushHeader}>
          <Stack fill gap="xxs">
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
            {description ? (
              <Text variant="bodySmall" color="muted">
                {description}
              </Text>
            ) : null}
          </Stack>
          {action}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  section: {
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md, gap: spacing.md },
  flushHeader: { padding: spacing.md, paddingBottom: spacing.sm },
}));
