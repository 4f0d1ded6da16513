import { v4 as createUuid } from 'uuid';
import { DomainError } from '../../domain/common/DomainError';
import { getExtension } from '../services/fileNames';
import type { DirectoryEntry, FileSystem } from '../services/FileSystem';
import type { LocalFile } from '../services/LocalFile';
import type { QueuedFile } from './QueueEntry';

/** The files of one user's queue, in one directory for each entry. */
export class QueueFiles {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly rootUri: string,
  ) {}

  /** Returns the copy in `existingFiles` if there is one, and otherwise makes one. */
  async copyFile(
    entryId: string,
    file: LocalFile,
    existingFiles: QueuedFile[],
  ): Promise<QueuedFile> {
    const { fileName, mime, sizeBytes, ocrText } = file;
    const existingFile = existingFiles.find(
      ({ uri, sourceUri }) => file.uri === uri || file.uri === sourceUri,
    );
    if (existingFile) {
      return { ...existingFile, ocrText: ocrText ?? existingFile.ocrText };
    }
    if (!(await this.fileSystem.exists(file.uri))) {
      throw new DomainError('files.localFileMissing', { fileName });
    }
    const uri = `${this.rootUri}/${entryId}/${createUuid()}.${getExtension(fileName)}`;
    await this.fileSystem.copy(file.uri, uri);
    return {
      uri,
      sourceUri: file.uri,
      fileName,
      mime,
      sizeBytes,
      ocrText,
      upload: null,
    };
  }

  async removeUnusedFiles(
    entryId: string,
    usedFiles: QueuedFile[],
  ): Promise<void> {
    await this.removeChildren(`${this.rootUri}/${entryId}`, child =>
      usedFiles.every(file => file.uri !== child.uri),
    );
  }

  async removeUnusedDirectories(usedEntryIds: Set<string>): Promise<void> {
    await this.removeChildren(
      this.rootUri,
      child => !usedEntryIds.has(child.name),
    );
  }

  /** A failure is ignored, because the next start removes unused directories. */
  async removeDirectory(entryId: string): Promise<void> {
    await this.fileSystem
      .remove(`${this.rootUri}/${entryId}`)
      .catch(() => undefined);
  }

  /** A failure only wastes space, so it must not fail the caller. */
  private async removeChildren(
    directoryUri: string,
    isUnused: (child: DirectoryEntry) => boolean,
  ) {
    const children = await this.fileSystem.list(directoryUri).catch(() => []);
    await Promise.allSettled(
      children.filter(isUnused).map(child => this.fileSystem.remove(child.uri)),
    );
  }
}
