import { useMemo } from 'react';
import type { Collection } from '../../domain/common/collection';
import { useFirestore } from '../context/FirebaseContext';
import { getDocumentKey } from '../repositories/cacheKeys';
import { watchDocument } from '../repositories/firestore';
import type { LiveSource } from '../repositories/watchWithCache';
import {
  useLiveSource,
  type LiveOptions,
  type LiveResult,
} from './useLiveSource';
import { useStableValue } from './useStableValue';

/** `data` is null for a missing document. A null `id` disables the hook. */
export function useLiveDocument<Document>(
  collection: Collection<Document>,
  id: string | null,
  { isCached = false }: LiveOptions = {},
): LiveResult<Document | null> {
  const firestore = useFirestore();
  const stableCollection = useStableValue(collection);
  const source = useMemo(
    (): LiveSource<Document | null> | null =>
      id
        ? {
            key: getDocumentKey(stableCollection, id),
            subscribe: observer =>
              watchDocument(firestore, stableCollection, id, observer),
            selectCached: isCached ? document => document : undefined,
          }
        : null,
    [firestore, stableCollection, id, isCached],
  );
  return useLiveSource(source);
}
