import { useEffect } from 'react';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { useSession } from '../context/SessionContext';
import { getDocumentKey, getListKey } from '../repositories/cacheKeys';
import {
  buildMailAttachmentsQuery,
  buildMailEventsQuery,
  MAX_EVENT_COUNT,
  MAX_FILE_COUNT,
} from '../repositories/mailRepository';
import { createPageImageCache } from '../repositories/pageImageCache';
import { useAdapters } from '../services/AdaptersContext';
import { useStableValue } from './useStableValue';

function listCacheKeys(mailId: string): string[] {
  return [
    getDocumentKey(MAIL_ITEMS, mailId),
    getListKey(buildMailEventsQuery(mailId), MAX_EVENT_COUNT),
    getListKey(buildMailAttachmentsQuery(mailId), MAX_FILE_COUNT),
  ];
}

/** Removes the items, with their timelines and page images, from the device's cache. */
export function useEvictMail(mailIds: string[]): void {
  const { cache, user } = useSession();
  const { fileSystem } = useAdapters();
  const stableIds = useStableValue(mailIds);
  useEffect(() => {
    if (stableIds.length > 0) {
      stableIds.flatMap(listCacheKeys).forEach(key => cache.removeValue(key));
      createPageImageCache(fileSystem, user.id).removePages(stableIds);
    }
  }, [cache, fileSystem, user.id, stableIds]);
}
