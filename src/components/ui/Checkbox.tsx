import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from './Icon';
import { Stack } from './Stack';
import type { SwitchRowProps } from './SwitchRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckboxMark({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size="lg"
      color={checked ? 'brand' : 'muted'}
    />
  );
}

export function Checkbox({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckboxMark checked={value} />
      <Stack gap="xxs" style={styles.label}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  label: { flexShrink: 1 },
}));
