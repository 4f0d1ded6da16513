import { DomainError } from '../../../domain/common/DomainError';

/** Throws `admin.csvNotUtf8` unless `content` is valid UTF-8. */
export function decodeCsvFile(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new DomainError('admin.csvNotUtf8');
  }
}
