import { createHash } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { S3Error } from './S3Error';

export interface StoredObject {
  key: string;
  filePath: string;
  mime: string;
  sizeBytes: number;
  etag: string;
  modifiedAt: number;
}

/**
 * Keeps content in `directory`, in immutable files named by their hash, so an
 * overwrite never disturbs a running download. The keys last as long as the
 * process, like the emulators' data.
 */
export class DirectoryBucket {
  private readonly objectsByKey = new Map<string, StoredObject>();

  constructor(
    private readonly directory: string,
    private readonly getNow: () => number,
  ) {}

  putObject(key: string, content: Buffer, mime: string): StoredObject {
    const hash = createHash('md5').update(content).digest('hex');
    const filePath = path.join(this.directory, hash);
    if (!existsSync(filePath)) {
      writeFileSync(filePath, content);
    }
    return this.addObject({
      key,
      filePath,
      mime,
      sizeBytes: content.length,
      etag: `"${hash}"`,
    });
  }

  getObject(key: string): StoredObject {
    const object = this.objectsByKey.get(key);
    if (!object) {
      throw new S3Error(404, 'NoSuchKey', `No object has key=${key}`);
    }
    return object;
  }

  copyObject(sourceKey: string, key: string, mime?: string): StoredObject {
    const source = this.getObject(sourceKey);
    return this.addObject({ ...source, key, mime: mime ?? source.mime });
  }

  deleteObject(key: string): void {
    this.objectsByKey.delete(key);
  }

  /** In ascending order. */
  listKeys(prefix = ''): string[] {
    return [...this.objectsByKey.keys()]
      .filter(key => key.startsWith(prefix))
      .sort();
  }

  private addObject(fields: Omit<StoredObject, 'modifiedAt'>): StoredObject {
    const object = { ...fields, modifiedAt: this.getNow() };
    this.objectsByKey.set(object.key, object);
    return object;
  }
}
