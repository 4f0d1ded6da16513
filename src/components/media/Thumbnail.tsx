import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from '../ui';

interface ThumbnailProps {
  url: string | undefined;
  /** Shown while there is no `url`. */
  icon?: IconName;
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({
  url,
  icon = 'file-document-outline',
  style,
}: ThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url ? (
        <Image
          source={{ uri: url }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size="lg" color="muted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: {
    aspectRatio: Math.SQRT1_2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceAlt,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
