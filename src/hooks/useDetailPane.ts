import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLayout } from '../theme/useLayout';

/**
 * The selection of a SplitView. In a narrow window `openItem` calls `openScreen`
 * instead, but a pane that was already open stays until it is closed.
 */
export function useDetailPane<Item>(openScreen: (item: Item) => void) {
  const { isWide } = useLayout();
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const closePane = useCallback(() => setSelectedItem(null), []);
  const coversList = selectedItem !== null && !isWide;

  useFocusEffect(
    useCallback(() => {
      if (!coversList || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closePane();
          return true;
        },
      );
      return () => subscription.remove();
    }, [coversList, closePane]),
  );

  return {
    selectedItem,
    coversList,
    closePane,
    openItem: (item: Item) =>
      isWide ? setSelectedItem(item) : openScreen(item),
  };
}
