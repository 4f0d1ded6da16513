import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { dismissCopyContract } from '../../domain/mail/contracts';
import type { MailItem } from '../../domain/mail/MailItem';
import { useSession } from '../context/SessionContext';
import { useCommand } from './useCommand';

/** Dismisses the user's pending copy of `item`. A failure is not shown: the copy stays in the inbox. */
export function useDismissCopyOnOpen(item: MailItem | undefined): void {
  const { user } = useSession();
  const isFocused = useIsFocused();
  const { mutate } = useCommand(dismissCopyContract);
  const mailId = item?.pendingCopyUserIds.includes(user.id) ? item.id : null;

  useEffect(() => {
    if (isFocused && mailId) {
      mutate({ mailId });
    }
  }, [isFocused, mailId, mutate]);
}
