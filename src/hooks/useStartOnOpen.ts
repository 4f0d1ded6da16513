import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { moveMailContract } from '../../domain/mail/contracts';
import type { MailItem } from '../../domain/mail/MailItem';
import { useCommand } from './useCommand';

/**
 * Sends `start` once for each version of `startableItem`, and returns true until the started item has loaded.
 * A failure is not shown: the item stays assigned, and every move still works from there.
 */
export function useStartOnOpen(startableItem: MailItem | null): boolean {
  const isFocused = useIsFocused();
  const { mutate, isError } = useCommand(moveMailContract);
  const startedVersion = useRef<number | null>(null);

  useEffect(() => {
    if (
      isFocused &&
      startableItem &&
      startedVersion.current !== startableItem.version
    ) {
      startedVersion.current = startableItem.version;
      mutate({
        mailId: startableItem.id,
        version: startableItem.version,
        move: { action: 'start' },
      });
    }
  }, [isFocused, startableItem, mutate]);

  return startableItem !== null && !isError;
}
