import { useWindowDimensions } from 'react-native';
import { useTheme } from './ThemeProvider';

/** A wide window has a navigation rail and shows a list beside its detail. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { sizes } = useTheme();
  return { width, height, isWide: width >= sizes.wideBreakpoint };
}
