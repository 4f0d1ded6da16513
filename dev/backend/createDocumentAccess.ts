import type { Firestore } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/common/arrays';
import type { Collection } from '../../domain/common/collection';
import {
  getCollection,
  getDocumentRef,
  listDocuments,
} from '../../functions/src/runtime/collections';
import { DocumentReader } from '../../functions/src/runtime/DocumentReader';

const BATCH_SIZE = 400;

/** Direct reads and writes, for arranging and asserting. They bypass functions and rules. */
export function createDocumentAccess(firestore: Firestore) {
  return {
    /** Throws `common.notFound` if the document doesn't exist. */
    getDocument<Document>(
      collection: Collection<Document>,
      id: string,
    ): Promise<Document> {
      return new DocumentReader(firestore).get(collection, id);
    },

    findDocument<Document>(
      collection: Collection<Document>,
      id: string,
    ): Promise<Document | null> {
      return new DocumentReader(firestore).find(collection, id);
    },

    listDocuments<Document>(
      collection: Collection<Document>,
    ): Promise<Document[]> {
      return listDocuments(getCollection(firestore, collection));
    },

    async putDocuments<Document extends { id: string }>(
      collection: Collection<Document>,
      documents: readonly NoInfer<Document>[],
    ): Promise<void> {
      for (const chunk of splitIntoChunks(documents, BATCH_SIZE)) {
        const batch = firestore.batch();
        chunk.forEach(document =>
          batch.set(
            getDocumentRef(firestore, collection, document.id),
            document,
          ),
        );
        await batch.commit();
      }
    },

    async updateDocument<Document extends object>(
      collection: Collection<Document>,
      id: string,
      fields: Partial<NoInfer<Document>>,
    ): Promise<void> {
      await firestore.collection(collection.name).doc(id).update(fields);
    },
  };
}

export type DocumentAccess = ReturnType<typeof createDocumentAccess>;
