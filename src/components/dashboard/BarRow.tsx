import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Row, Stack, Text, Touchable } from '../ui';

interface BarRowProps {
  label: string;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
  tone: Tone;
  onPress: () => void;
  trailing?: ReactNode;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  label,
  count,
  maxCount,
  tone,
  onPress,
  trailing,
}: BarRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, radii, spacing, tones } = useTheme();
  const value = useFormatters().formatNumber(count);
  const percent = count === 0 ? 0 : (100 * count) / maxCount;
  return (
    <Row gap="xxs" style={styles.row}>
      <Touchable
        aria-label={t('field.labelledValue', { label, value })}
        onPress={() => onPress()}
        style={styles.target}
      >
        <Row>
          <Stack fill>
            <Text variant="bodySmall">{label}</Text>
          </Stack>
          <Text variant="bodyStrong">{value}</Text>
        </Row>
        <Svg width="100%" height={spacing.sm}>
          <Rect
            width="100%"
            height="100%"
            rx={radii.sm}
            fill={colors.surfaceAlt}
          />
          <Rect
            width={`${percent}%`}
            height="100%"
            rx={radii.sm}
            fill={tones[tone].accent}
          />
        </Svg>
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { marginHorizontal: -spacing.sm },
  target: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
}));
