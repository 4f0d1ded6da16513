import { useCallback, useState } from 'react';
import { useLayout } from '../theme/useLayout';
import { useAndroidBack } from './useAndroidBack';

/**
 * The selection of a SplitView. In a narrow window `openItem` calls `openScreen`
 * instead, but a pane that was already open stays until it is closed.
 */
export function useDetailPane<Item>(openScreen: (item: Item) => void) {
  const { isWide } = useLayout();
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const closePane = useCallback(() => setSelectedItem(null), []);
  const coversList = selectedItem !== null && !isWide;

  useAndroidBack(coversList, closePane);

  return {
    selectedItem,
    coversList,
    closePane,
    openItem: (item: Item) =>
      isWide ? setSelectedItem(item) : openScreen(item),
  };
}
