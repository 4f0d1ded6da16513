import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

const AVATAR_TONES = ['brand', 'info', 'review', 'warning'] as const;

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** Decorative: show the name beside it. */
export function Avatar({
  name,
  large = false,
}: {
  name: string;
  large?: boolean;
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'brand';
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        large && styles.large,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <Text
        variant={large ? 'title' : 'label'}
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.full,
  },
  large: { width: sizes.largeAvatar, height: sizes.largeAvatar },
}));
