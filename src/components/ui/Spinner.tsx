import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ForegroundColor;
}

export function Spinner({ size = 'small', color = 'brand' }: SpinnerProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <ActivityIndicator
      size={size}
      color={getForegroundColor(theme, { color })}
      aria-label={t('state.loading')}
    />
  );
}
