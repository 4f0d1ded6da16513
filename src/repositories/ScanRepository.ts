import { v4 as createUuid } from 'uuid';
import type { Adapters } from '../services/Adapters';
import { getDurableUri } from '../services/fileUris';
import type { LocalImage, Rotation } from '../services/ImageResizer';
import { readRecord, writeRecord } from './storedRecords';

export interface ScanPage {
  id: string;
  image: LocalImage;
  thumbnailUri: string;
  /** Applied on export, so that rotating never recompresses `image`. */
  rotation: Rotation;
}

/** Keeps one user's unfinished scan, so that it survives the app being closed. */
export class ScanRepository {
  private readonly storageKey: string;
  private readonly directoryUri: string;

  constructor(
    private readonly adapters: Pick<Adapters, 'fileSystem' | 'keyValueStore'>,
    userId: string,
  ) {
    this.storageKey = `scan/${userId}`;
    this.directoryUri = getDurableUri(this.storageKey);
  }

  async loadPages(): Promise<ScanPage[]> {
    const { keyValueStore } = this.adapters;
    return (await readRecord<ScanPage[]>(keyValueStore, this.storageKey)) ?? [];
  }

  /** Moves both files to durable storage. Pass the page to `savePages` to keep them. */
  async createPage(
    image: LocalImage,
    thumbnail: LocalImage,
  ): Promise<ScanPage> {
    const id = createUuid();
    const uri = `${this.directoryUri}/${id}.jpg`;
    const thumbnailUri = `${this.directoryUri}/${id}-thumbnail.jpg`;
    await this.adapters.fileSystem.move(image.uri, uri);
    await this.adapters.fileSystem.move(thumbnail.uri, thumbnailUri);
    return { id, image: { ...image, uri }, thumbnailUri, rotation: 0 };
  }

  /** Replaces the stored pages, and removes the files that they no longer use. */
  async savePages(pages: readonly ScanPage[]): Promise<void> {
    const { fileSystem, keyValueStore } = this.adapters;
    await writeRecord(keyValueStore, this.storageKey, pages);
    const usedUris = new Set(
      pages.flatMap(page => [page.image.uri, page.thumbnailUri]),
    );
    const entries = await fileSystem.list(this.directoryUri);
    await Promise.all(
      entries
        .filter(entry => !usedUris.has(entry.uri))
        .map(entry => fileSystem.remove(entry.uri)),
    );
  }
}
