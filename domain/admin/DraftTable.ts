import isEqual from 'fast-deep-equal';
import { removeDuplicates } from '../common/arrays';

export interface TableSource<Document> {
  /** Throws `common.notFound` for an unknown id. */
  getById(id: string): Promise<Document>;
  /** May also return documents with other keys. */
  listByKeys(keys: string[]): Promise<Document[]>;
}

export interface DocumentChange<Document> {
  /** Null for a new document. */
  before: Document | null;
  after: Document;
}

/** The documents of one collection that a command has read, overlaid with its uncommitted writes. */
export class DraftTable<Document extends { id: string }> {
  private readonly documentsById = new Map<string, Document>();
  private readonly documentsByKey = new Map<string, Document[]>();
  private readonly loadedKeys = new Set<string>();
  private readonly changesById = new Map<string, DocumentChange<Document>>();

  constructor(
    private readonly source: TableSource<Document>,
    private readonly getKey: (document: Document) => string,
  ) {}

  get changeCount(): number {
    return this.changesById.size;
  }

  listChangedDocuments(): Document[] {
    return [...this.changesById.values()].map(({ after }) => after);
  }

  async getById(id: string): Promise<Document> {
    return (
      this.documentsById.get(id) ??
      this.addStored(await this.source.getById(id))
    );
  }

  /** Reads many keys together, so that later `listByKey` calls make no request. */
  async preloadKeys(keys: string[]): Promise<void> {
    const missingKeys = removeDuplicates(keys).filter(
      key => !this.loadedKeys.has(key),
    );
    if (missingKeys.length > 0) {
      const documents = await this.source.listByKeys(missingKeys);
      documents.forEach(document => this.addStored(document));
      missingKeys.forEach(key => this.loadedKeys.add(key));
    }
  }

  async listByKey(key: string): Promise<Document[]> {
    await this.preloadKeys([key]);
    return this.documentsByKey.get(key) ?? [];
  }

  /** Applies the uncommitted writes to a query's result. `isMatch` repeats the query's filter. */
  overlayResult(
    storedDocuments: Document[],
    isMatch: (document: Document) => boolean,
  ): Document[] {
    storedDocuments.forEach(document => this.addStored(document));
    return [...this.documentsById.values()].filter(isMatch);
  }

  putDocument(document: Document): void {
    const change = this.changesById.get(document.id);
    const before = change
      ? change.before
      : (this.documentsById.get(document.id) ?? null);
    if (isEqual(before, document)) {
      this.changesById.delete(document.id);
    } else {
      this.changesById.set(document.id, { before, after: document });
    }
    this.indexDocument(document);
  }

  async updateById(
    id: string,
    getPatch: (document: Document) => Partial<Document>,
  ): Promise<void> {
    const document = await this.getById(id);
    this.putDocument({ ...document, ...getPatch(document) });
  }

  /** Returns the uncommitted writes, and treats them as stored from then on. */
  takeChanges(): DocumentChange<Document>[] {
    const changes = [...this.changesById.values()];
    this.changesById.clear();
    return changes;
  }

  private addStored(document: Document): Document {
    return this.documentsById.get(document.id) ?? this.indexDocument(document);
  }

  private indexDocument(document: Document): Document {
    const listOthers = (key: string) =>
      (this.documentsByKey.get(key) ?? []).filter(
        ({ id }) => id !== document.id,
      );
    const previous = this.documentsById.get(document.id);
    if (previous) {
      const previousKey = this.getKey(previous);
      this.documentsByKey.set(previousKey, listOthers(previousKey));
    }
    const key = this.getKey(document);
    this.documentsByKey.set(key, [...listOthers(key), document]);
    this.documentsById.set(document.id, document);
    return document;
  }
}
