import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` and the screen is in front, Android's back button calls `onBack` in place of leaving it. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  // Undefined on the sign-in screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isActive]);
}
