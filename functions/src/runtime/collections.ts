import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type { Collection } from '../../../domain/common/collection';

export function getCollection<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
): CollectionReference<Document> {
  return firestore.collection(collection.name) as CollectionReference<Document>;
}

export function getDocumentRef<Document>(
  firestore: Firestore,
  collection: Collection<Document>,
  id: string,
): DocumentReference<Document> {
  return getCollection(firestore, collection).doc(id);
}

export async function listDocuments<Document>(
  query: Query<Document>,
): Promise<Document[]> {
  const snapshot = await query.get();
  return snapshot.docs.map(document => document.data());
}
