import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

/** An envelope whose outline opens into a C, with a seal in the opening. */
export function BrandMark({ size = 48 }: { size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.brand} />
        <Path
          d="M37 18v-1a4 4 0 0 0-4-4H14a4 4 0 0 0-4 4v14a4 4 0 0 0 4 4h19a4 4 0 0 0 4-4v-1M16.5 20.5l7 6 7-6"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={37} cy={24} r={2.5} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}
