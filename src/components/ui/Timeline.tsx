import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface TimelineEntry {
  id: string;
  icon: IconName;
  tone?: Tone;
  /** A sentence that names who did what. */
  title: string;
  /** Usually the date and time. */
  caption?: string;
  /** A person's own words. */
  comment?: string | null;
  detail?: ReactNode;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {entries.map((entry, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <Row key={entry.id} role="listitem" gap="smd" align="stretch">
            <View style={styles.marker}>
              <IconCircle icon={entry.icon} tone={entry.tone} size="sm" />
              {hasNext && <View style={styles.rail} />}
            </View>
            <Stack fill gap="xxs" style={hasNext && styles.spaced}>
              <Text variant="label">{entry.title}</Text>
              {entry.caption ? (
                <Text variant="caption" color="muted">
                  {entry.caption}
                </Text>
              ) : null}
              {entry.comment ? (
                <View style={styles.comment}>
                  <Text selectable variant="bodySmall">
                    {entry.comment}
                  </Text>
                </View>
              ) : null}
              {entry.detail}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  marker: { alignItems: 'center' },
  rail: { flex: 1, width: spacing.xxs, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
  comment: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceAlt,
  },
}));
