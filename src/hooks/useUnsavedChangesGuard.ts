import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useConfirmDiscard } from '../components/ui';
import { useAppNavigation } from './useAppNavigation';

/** Asks before a stacked screen closes with unsaved input. Call `allowLeaving` before navigating away after a save. */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  // A screen that stays open after a save is guarded again once it has new input.
  useEffect(() => {
    isLeavingAllowedRef.current = false;
  }, [isDirty]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving };
}
