import {
  collection as getUntypedCollection,
  doc,
  getDocFromServer,
  onSnapshot,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import type { Collection } from '../../domain/common/collection';
import { toDomainError } from '../api/toDomainError';
import type { Observer, Unsubscribe } from './Observer';

export function getCollectionRef<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
): CollectionReference<Document> {
  return getUntypedCollection(
    firestore,
    collection.name,
  ) as CollectionReference<Document>;
}

export function getDocumentRef<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  id: string,
): DocumentReference<Document> {
  return doc(getCollectionRef(firestore, collection), id);
}

export async function findDocument<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  id: string,
): Promise<Document | null> {
  try {
    const snapshot = await getDocFromServer(
      getDocumentRef(firestore, collection, id),
    );
    return snapshot.data() ?? null;
  } catch (error) {
    throw toDomainError(error);
  }
}

/** Emits only server-confirmed states, because the offline SDK reports an uncached document as missing. */
export function watchDocument<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  id: string,
  observer: Observer<Document | null>,
): Unsubscribe {
  return onSnapshot(
    getDocumentRef(firestore, collection, id),
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.onData(snapshot.data() ?? null);
      }
    },
    error => observer.onError(toDomainError(error)),
  );
}
