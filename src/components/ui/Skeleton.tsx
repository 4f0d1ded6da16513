import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Stack } from './Stack';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const styles = useStyles();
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

  return <Animated.View style={[styles.block, { width, height, opacity }]} />;
}

/** The placeholder of a list or a detail that is loading. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      gap="sm"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Stack key={index} gap="smd" style={styles.card}>
          <Skeleton width="35%" />
          <Skeleton width="85%" />
          <Skeleton width="55%" />
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  block: { borderRadius: radii.sm, backgroundColor: colors.border },
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
