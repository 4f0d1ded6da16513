import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  label: string;
  /** Already formatted. */
  value: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  caption,
  icon,
  tone = 'brand',
  onPress,
}: StatTileProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: tones[tone].accent }]} />
      <Stack gap="xxs" style={styles.content}>
        <Row align="flex-start">
          <Text variant="label" color="secondary" style={styles.label}>
            {label}
          </Text>
          {icon && <Icon name={icon} tone={tone} />}
        </Row>
        <Text variant="display">{value}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stripe: { height: sizes.stripe },
  content: { padding: spacing.md, paddingTop: spacing.smd },
  label: { flex: 1 },
}));
