import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { IconSize, Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: IconSize;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 'md',
}: IconCircleProps) {
  const styles = useStyles();
  const { iconSizes, tones } = useTheme();
  const diameter = iconSizes[size] * 2;
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: tones[tone].tint,
        },
      ]}
    >
      <Icon name={icon} size={size} tone={tone} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  circle: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
