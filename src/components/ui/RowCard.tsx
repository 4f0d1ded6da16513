import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { CheckboxMark } from './Checkbox';
import { Touchable } from './Touchable';

export interface RowCardProps {
  /** The colour of the status stripe. */
  tone?: Tone;
  /** Fills the card with the tone's tint. */
  tinted?: boolean;
  /** Marks the row whose detail is open beside the list. */
  active?: boolean;
  /** When defined, the row is a checkbox. */
  checked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function RowCard({
  tone = 'neutral',
  tinted = false,
  active = false,
  checked,
  onPress,
  onLongPress,
  children,
}: RowCardProps) {
  const styles = useStyles();
  const { accent, tint } = useTheme().tones[tone];
  const isCheckbox = checked !== undefined;
  const isSelected = checked ?? active;
  const cardStyle = [
    styles.card,
    isSelected && styles.selected,
    tinted && { backgroundColor: tint },
  ];
  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: accent }]} />
      {isCheckbox && <CheckboxMark checked={checked} />}
      <View style={styles.content}>{children}</View>
    </>
  );
  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      accessibilityState={{ selected: active }}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, tones }) => ({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.smd,
      paddingEnd: spacing.smd,
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderRadius: radii.lg,
      borderWidth: sizes.border,
      borderColor: colors.border,
    },
    selected: {
      borderColor: colors.brandText,
      backgroundColor: tones.brand.tint,
    },
    stripe: { alignSelf: 'stretch', width: sizes.stripe },
    content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.smd },
  }),
);
