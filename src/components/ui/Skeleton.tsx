import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;
const LINE_HEIGHT = 14;
const LINE_WIDTHS = ['35%', '85%', '55%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
}

function usePulsingOpacity(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([fadeTo(PULSE_MIN_OPACITY), fadeTo(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return opacity;
}

export function Skeleton({
  width = '100%',
  height = LINE_HEIGHT,
}: SkeletonProps) {
  const styles = useStyles();
  const opacity = usePulsingOpacity();
  return <Animated.View style={[styles.block, { width, height, opacity }]} />;
}

/** The placeholder of a list or a detail that is loading. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulsingOpacity();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.card}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.block, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.sm },
  block: {
    height: LINE_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
  card: {
    gap: spacing.smd,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
