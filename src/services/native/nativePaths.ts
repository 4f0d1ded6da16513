import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { CACHE_ROOT, DURABLE_ROOT } from '../fileUris';

const PATH_BY_ROOT = new Map([
  [DURABLE_ROOT, `${DocumentDirectoryPath}/storage`],
  [CACHE_ROOT, `${CachesDirectoryPath}/storage`],
]);

/** Resolves a `FileSystem` URI to an absolute path inside its storage root. */
export function toNativePath(uri: string): string {
  const [root = '', ...segments] = uri.split('/');
  const rootPath = PATH_BY_ROOT.get(root);
  if (!rootPath || segments.includes('..')) {
    throw new Error(`uri must be inside ${DURABLE_ROOT} or ${CACHE_ROOT}.`);
  }
  return [rootPath, ...segments].join('/');
}

export function toFileUrl(uri: string): string {
  const segments = toNativePath(uri).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

/** Native libraries return either an absolute path or an encoded file URL. */
export function parseNativePath(pathOrUrl: string): string {
  return pathOrUrl.startsWith('file://')
    ? decodeURIComponent(pathOrUrl.slice('file://'.length))
    : pathOrUrl;
}
