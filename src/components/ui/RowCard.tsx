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
  /** Buttons below the pressable area. A screen reader can't reach a button among `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function RowCard({
  tone = 'neutral',
  tinted = false,
  active = false,
  checked,
  onPress,
  onLongPress,
  footer,
  children,
}: RowCardProps) {
  const styles = useStyles();
  const { accent, tint } = useTheme().tones[tone];
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {isCheckbox && <CheckboxMark checked={checked} />}
      <View style={styles.content}>{children}</View>
    </>
  );
  return (
    <View
      style={[
        styles.card,
        tinted && { backgroundColor: tint },
        (checked ?? active) && styles.selected,
      ]}
    >
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          accessibilityState={{ selected: active }}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={[styles.stripe, { backgroundColor: accent }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.brandText,
    outlineColor: colors.brandText,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: sizes.stripe,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: spacing.smd,
    paddingStart: spacing.md,
    outlineOffset: -sizes.focusRing,
  },
  content: { flex: 1, gap: spacing.xs },
  footer: {
    padding: spacing.xxs,
    paddingStart: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
