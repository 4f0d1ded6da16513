import { createHash, randomUUID } from 'node:crypto';
import { v5 as uuidV5 } from 'uuid';
import type { DownloadLink } from '../../../domain/files/contracts';
import type { StoredFile } from '../../../domain/files/StoredFile';
import type { Services } from '../runtime/Services';
import { checkDocument, type FileDescription } from './checkDocument';
import type { NamedContent, TypedContent } from './documents/PagedDocument';
import { DOWNLOADS_PREFIX, getOriginalKey } from './storageKeys';

const FILE_ID_NAMESPACE = '6f0c3b52-8a47-4d1e-9b6a-2c5e7d94f813';

export type StorageServices = Pick<Services, 'objectStore'>;

export function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/**
 * The id and key depend on `sha256`, so a key only ever receives the same bytes.
 * `idSeed` must be the same on each repeat of an operation, and unique otherwise.
 */
function deriveIdentity(idSeed: string, sha256: string) {
  const id = uuidV5(`${idSeed}/${sha256}`, FILE_ID_NAMESPACE);
  return { id, sha256, storageKey: getOriginalKey(id) };
}

export function buildStoredFile(
  idSeed: string,
  { fileName, content }: NamedContent,
  description: FileDescription,
): StoredFile {
  return {
    ...deriveIdentity(idSeed, computeSha256(content)),
    ...description,
    fileName,
    sizeBytes: content.length,
  };
}

/** Checks server-side bytes as an upload is checked, and stores them. Idempotent for one `idSeed`. */
export async function storeDocument(
  { objectStore }: StorageServices,
  idSeed: string,
  source: NamedContent,
): Promise<StoredFile> {
  const file = buildStoredFile(idSeed, source, await checkDocument(source));
  await objectStore.putObject(file.storageKey, source.content, file.mime);
  return file;
}

/** Stores bytes of any type and size, such as a raw e-mail message, without a preview. */
export async function storeOpaqueFile(
  { objectStore }: StorageServices,
  idSeed: string,
  source: TypedContent,
): Promise<StoredFile> {
  const file = buildStoredFile(idSeed, source, {
    mime: source.mime,
    pageCount: 0,
    previewError: 'files.noPreview',
  });
  await objectStore.putObject(file.storageKey, source.content, file.mime);
  return file;
}

/** Makes a copy that outlives the removal of `source`. Idempotent for one `idSeed`. */
export async function copyStoredFile(
  { objectStore }: StorageServices,
  idSeed: string,
  source: StoredFile,
): Promise<StoredFile> {
  const { fileName, mime, sizeBytes, pageCount, previewError } = source;
  const identity = deriveIdentity(idSeed, source.sha256);
  await objectStore.copyObject(source.storageKey, identity.storageKey);
  return { ...identity, fileName, mime, sizeBytes, pageCount, previewError };
}

export async function readStoredFile(
  { objectStore }: StorageServices,
  {
    fileName,
    mime,
    storageKey,
  }: Pick<StoredFile, 'fileName' | 'mime' | 'storageKey'>,
): Promise<TypedContent> {
  const content = await objectStore.getObject(storageKey);
  if (!content) {
    throw new Error(`Stored file is missing: storageKey=${storageKey}`);
  }
  return { fileName, mime, content };
}

/** Stores a generated file until the next sweeps, and returns its key for `createDownloadLink`. */
export async function storeTemporaryFile(
  { objectStore }: StorageServices,
  { fileName, mime, content }: TypedContent,
) {
  const storageKey = `${DOWNLOADS_PREFIX}${randomUUID()}`;
  await objectStore.putObject(storageKey, content, mime);
  return { fileName, mime, storageKey };
}

/** Checks no access. */
export async function createDownloadLink(
  { objectStore }: StorageServices,
  {
    fileName,
    mime,
    storageKey,
  }: Pick<StoredFile, 'fileName' | 'mime' | 'storageKey'>,
): Promise<DownloadLink> {
  return {
    fileName,
    mime,
    url: await objectStore.createDownloadUrl(storageKey, fileName),
  };
}
