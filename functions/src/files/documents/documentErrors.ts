import { DomainError } from '../../../../domain/common/DomainError';
import type { NamedContent, PixelSize } from './PagedDocument';

/** Reports any failure of `decode` as `files.damaged`. */
export async function reportAsDamaged<Result>(
  { fileName }: NamedContent,
  decode: () => Promise<Result>,
): Promise<Result> {
  try {
    return await decode();
  } catch {
    throw new DomainError('files.damaged', { fileName });
  }
}

export function assertPixelCount(
  { fileName }: NamedContent,
  { width, height }: PixelSize,
  maxMegapixels: number,
): void {
  if (width * height > maxMegapixels * 1_000_000) {
    throw new DomainError('files.tooManyPixels', { fileName, maxMegapixels });
  }
}
