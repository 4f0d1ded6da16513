import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { IconSize } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { getForegroundColor, type ForegroundProps } from './foregroundColor';

export type IconName = MaterialDesignIconsIconName;

interface IconProps extends ForegroundProps {
  name: IconName;
  size?: IconSize;
  /** Without a label the icon is hidden from screen readers. */
  label?: string;
}

export function Icon({
  name,
  size = 'md',
  color = 'secondary',
  tone,
  label,
}: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={theme.iconSizes[size]}
      color={getForegroundColor(theme, { color, tone })}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
