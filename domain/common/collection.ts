/** A Firestore collection name, typed with the documents it stores. */
export interface Collection<Document> {
  name: string;
  /** Never set. It only carries the document type. */
  documentType?: Document;
}

export function defineCollection<Document>(name: string): Collection<Document> {
  return { name };
}
