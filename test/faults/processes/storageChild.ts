/** The file server, with objects that outlast the process. Crash points: `put:PREFIX` and `get:PREFIX`. */
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { DirectoryBucket } from '../../../dev/servers/fileServer/DirectoryBucket';
import { startFileServer } from '../../../dev/servers/fileServer/startFileServer';
import { runChildServer } from './childProtocol';

export interface StorageChildOptions {
  directory: string;
  secretAccessKey: string;
}

function createDirectory(...segments: string[]): string {
  const directory = path.join(...segments);
  mkdirSync(directory, { recursive: true });
  return directory;
}

function getPrefix(key: string): string {
  return key.slice(0, key.indexOf('/'));
}

/** Also keeps each object in a file named by its key. As in S3, a write is atomic. */
class DurableBucket extends DirectoryBucket {
  private readonly objectsDirectory: string;
  private readonly temporaryPath: string;

  constructor(
    rootDirectory: string,
    private readonly passCrashPoint: (name: string) => void,
  ) {
    super(createDirectory(rootDirectory, `process-${process.pid}`), Date.now);
    this.objectsDirectory = createDirectory(rootDirectory, 'objects');
    this.temporaryPath = path.join(rootDirectory, 'partial-object');
    for (const key of readdirSync(this.objectsDirectory).map(
      decodeURIComponent,
    )) {
      super.putObject(
        key,
        readFileSync(this.getObjectPath(key)),
        'application/octet-stream',
      );
    }
  }

  override putObject(key: string, content: Buffer, mime: string) {
    writeFileSync(this.temporaryPath, content);
    this.passCrashPoint(`put:${getPrefix(key)}`);
    renameSync(this.temporaryPath, this.getObjectPath(key));
    return super.putObject(key, content, mime);
  }

  override getObject(key: string) {
    this.passCrashPoint(`get:${getPrefix(key)}`);
    return super.getObject(key);
  }

  override deleteObject(key: string): void {
    rmSync(this.getObjectPath(key), { force: true });
    super.deleteObject(key);
  }

  private getObjectPath(key: string): string {
    return path.join(this.objectsDirectory, encodeURIComponent(key));
  }
}

runChildServer<StorageChildOptions>(({ port, options, passCrashPoint }) =>
  startFileServer({
    ...options,
    port,
    bucket: new DurableBucket(options.directory, passCrashPoint),
  }),
);
