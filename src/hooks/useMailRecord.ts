import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { DomainError } from '../../domain/common/DomainError';
import { readMailContract, type MailRecord } from '../../domain/mail/contracts';
import { isRestricted, MAIL_ITEMS } from '../../domain/mail/MailItem';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../domain/mail/MailSummary';
import { compareEvents } from '../../domain/mail/RoutingEvent';
import {
  buildMailAttachmentsQuery,
  buildMailEventsQuery,
  MAX_EVENT_COUNT,
  MAX_FILE_COUNT,
} from '../repositories/mailRepository';
import { useCallableQuery } from './useCallableQuery';
import { useEvictMail } from './useEvictMail';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';

export interface MailRecordResult {
  /** Undefined while loading and after an error. */
  record: MailRecord | undefined;
  error: DomainError | null;
  /** True when the server has confirmed that `record` is current. */
  isLive: boolean;
  /** When the server can't be reached: the instant at which `record` was last current. */
  cachedAt: number | null;
  retry(): void;
}

function useNormalRecord(mailId: string | null): MailRecordResult {
  const item = useLiveDocument(MAIL_ITEMS, mailId, { isCached: true });
  const events = useLiveQuery(mailId ? buildMailEventsQuery(mailId) : null, {
    limit: MAX_EVENT_COUNT,
    isCached: true,
  });
  const attachments = useLiveQuery(
    mailId ? buildMailAttachmentsQuery(mailId) : null,
    { limit: MAX_FILE_COUNT, isCached: true },
  );
  const record = useMemo(
    () =>
      item.data && events.data && attachments.data
        ? {
            item: item.data,
            events: [...events.data].sort(compareEvents),
            attachments: attachments.data,
          }
        : undefined,
    [item.data, events.data, attachments.data],
  );
  return {
    record,
    error:
      item.data === null
        ? new DomainError('common.notFound')
        : (item.error ?? events.error ?? attachments.error),
    isLive: item.isLive,
    cachedAt: item.cachedAt,
    retry: () => [item, events, attachments].forEach(source => source.retry()),
  };
}

/** Each read logs a view, so the record is read once, and again only when its envelope has a newer version. */
function useRestrictedRecord(envelope: MailSummary | null): MailRecordResult {
  const { data, dataUpdatedAt, error, refetch } = useCallableQuery(
    readMailContract,
    envelope && { mailId: envelope.id },
    { gcTime: 0, staleTime: Infinity },
  );
  const newerVersion =
    envelope && data && envelope.version > data.item.version
      ? envelope.version
      : null;

  // A hidden screen must not log a view.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && newerVersion !== null) {
      refetch();
    }
  }, [isFocused, newerVersion, refetch]);

  return {
    record: data,
    error: data ? null : error,
    isLive: data !== undefined && newerVersion === null,
    cachedAt: data && error ? dataUpdatedAt : null,
    retry: () => refetch(),
  };
}

/** An item with its events and files, live. Restricted content comes from `readMail` and is never stored. */
export function useMailRecord(mailId: string | null): MailRecordResult {
  const summary = useLiveDocument(MAIL_SUMMARIES, mailId);
  const envelope =
    summary.data && isRestricted(summary.data) ? summary.data : null;
  const normal = useNormalRecord(envelope ? null : mailId);
  const restricted = useRestrictedRecord(envelope);
  const isRefused =
    normal.error !== null && normal.error.kind !== 'unavailable';
  useEvictMail(mailId && (envelope || isRefused) ? [mailId] : []);

  // When an open item becomes restricted, its refusal can arrive without the summary's update.
  const reloadSummary = summary.retry;
  useEffect(() => {
    if (isRefused) {
      reloadSummary();
    }
  }, [isRefused, reloadSummary]);

  if (envelope) {
    return {
      ...restricted,
      isLive: restricted.isLive && summary.isLive,
      cachedAt: restricted.cachedAt ?? summary.cachedAt,
    };
  }
  return {
    ...normal,
    // Until the summary arrives, a refusal may only mean that the item is restricted.
    error: summary.isLoading ? null : normal.error,
    retry: () => [summary, normal].forEach(source => source.retry()),
  };
}
