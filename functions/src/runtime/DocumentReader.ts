import DataLoader from 'dataloader';
import type {
  DocumentSnapshot,
  Firestore,
  Precondition,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Collection } from '../../../domain/common/collection';
import { DomainError } from '../../../domain/common/DomainError';

/** Reads each document at most once. Reads started in the same tick share one request. */
export class DocumentReader {
  private readonly loader: DataLoader<string, DocumentSnapshot>;
  private readonly updateTimesByPath = new Map<string, Timestamp | undefined>();

  constructor(firestore: Firestore) {
    this.loader = new DataLoader(paths =>
      firestore.getAll(...paths.map(path => firestore.doc(path))),
    );
  }

  async find<Document>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document | null> {
    const snapshot = await this.loader.load(`${collection.name}/${id}`);
    this.updateTimesByPath.set(snapshot.ref.path, snapshot.updateTime);
    return (snapshot.data() as Document | undefined) ?? null;
  }

  /** Throws `common.notFound` if the document doesn't exist. */
  async get<Document>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document> {
    const document = await this.find(collection, id);
    if (document === null) {
      throw new DomainError('common.notFound');
    }
    return document;
  }

  /** Adds a document, if `id` names one, to the next request. A failure surfaces in the later `find` or `get`. */
  prefetch(
    collection: Collection<unknown>,
    id: string | null | undefined,
  ): void {
    if (id) {
      this.find(collection, id).catch(() => undefined);
    }
  }

  /** Makes a write fail if the document changed after this reader read it. */
  getPrecondition(collection: Collection<unknown>, id: string): Precondition {
    const path = `${collection.name}/${id}`;
    const lastUpdateTime = this.updateTimesByPath.get(path);
    if (!lastUpdateTime) {
      throw new Error(`No existing document was read at path=${path}`);
    }
    return { lastUpdateTime };
  }
}
