import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` fills a transparent target while it is pressed; `fade` dims a filled one. */
  feedback?: 'highlight' | 'fade';
}

/** The base of every tappable part. The platform draws its keyboard focus ring. */
export function Touchable({
  style,
  feedback = 'highlight',
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, opacity, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  highlight: { backgroundColor: colors.border },
  fade: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
