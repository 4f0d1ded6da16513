import { Pressable, Switch } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Stack } from './Stack';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack style={styles.row}>
      {/* The label extends the touch target. Assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text>{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="muted">
            {description}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={colors.onBrand}
        trackColor={{ false: colors.borderStrong, true: colors.brand }}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
}));
