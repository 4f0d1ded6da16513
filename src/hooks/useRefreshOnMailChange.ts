import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../domain/mail/MailSummary';
import { useLiveDocument } from './useLiveDocument';

/** For a list that is not live: calls `refresh` when the item of `row` changes or becomes unreadable. */
export function useRefreshOnMailChange(
  row: MailSummary | undefined,
  refresh: () => unknown,
): void {
  const { data, error } = useLiveDocument(MAIL_SUMMARIES, row?.id ?? null);
  const newerVersion =
    row && data && data.version > row.version ? data.version : null;
  const isUnreadable = error?.kind === 'denied';

  // A search can log views of restricted mail, which a hidden screen must not do.
  const isFocused = useIsFocused();
  const refreshIfFocused = useEffectEvent(() => isFocused && refresh());
  useEffect(() => {
    if (newerVersion !== null || isUnreadable) {
      refreshIfFocused();
    }
  }, [newerVersion, isUnreadable]);
}
