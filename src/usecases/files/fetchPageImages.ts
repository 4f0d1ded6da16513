import { fromByteArray } from 'base64-js';
import { DomainError } from '../../../domain/common/DomainError';
import {
  getPageLinksContract,
  type FileLocator,
  type PageImageSize,
  type PageLinks,
} from '../../../domain/files/contracts';
import type { Api } from '../../api/Api';
import { toJpegDataUrl, type PageImages } from './PageSource';

const TIMEOUT_MS = 60_000;

/** Downloads into memory, because restricted pages must not reach the disk. */
async function fetchBytes(url: string): Promise<Uint8Array> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new DomainError('common.unavailable');
    }
    return new Uint8Array(await response.arrayBuffer());
  } finally {
    clearTimeout(timeout);
  }
}

/** Omits pages that the server can't render. */
export async function downloadPageImages({ pageCount, pages }: PageLinks) {
  const images = await Promise.all(
    pages.map(async ({ pageIndex, url }) =>
      url ? [{ pageIndex, bytes: await fetchBytes(url) }] : [],
    ),
  );
  return { pageCount, images: images.flat() };
}

export async function fetchPageImages(
  api: Api,
  locator: FileLocator,
  size: PageImageSize,
  pageIndexes: number[],
) {
  return downloadPageImages(
    await api.call(
      getPageLinksContract,
      { ...locator, size, pageIndexes },
      { timeoutMs: TIMEOUT_MS },
    ),
  );
}

export function toPageImages({
  pageCount,
  images,
}: Awaited<ReturnType<typeof downloadPageImages>>): PageImages {
  const entries = images.map(
    ({ pageIndex, bytes }) =>
      [pageIndex, toJpegDataUrl(fromByteArray(bytes))] as const,
  );
  return { pageCount, imagesByIndex: Object.fromEntries(entries) };
}
