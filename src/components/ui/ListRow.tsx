import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Shown in place of `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is set. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  /** Marks the row that is chosen, or whose detail is open. */
  active?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  destructive = false,
  active = false,
  disabled,
}: ListRowProps) {
  const styles = useStyles();
  const color = destructive ? 'danger' : undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size="lg" color={color} />)}
      <Stack fill gap="xxs">
        <Text color={color}>{title}</Text>
        {subtitle ? (
          <Text variant="bodySmall" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityState={{ selected: active }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, active && styles.active]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
  },
  active: { backgroundColor: tones.brand.tint },
}));
