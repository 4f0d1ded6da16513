import type { Attachment } from '../../../../domain/files/Attachment';
import type { MailItem } from '../../../../domain/mail/MailItem';
import type { RoutingEvent } from '../../../../domain/mail/RoutingEvent';

/** Keeps a name of three-byte characters within the 255 bytes that file systems allow. */
const MAX_ENTRY_NAME_LENGTH = 80;
const MAX_EXTENSION_LENGTH = 10;

export interface ExportedFile extends Attachment {
  /** Its location in the ZIP file. */
  path: string;
}

export interface MailExport {
  item: MailItem;
  /** Oldest first, with every view. */
  events: RoutingEvent[];
  files: ExportedFile[];
  organisationName: string;
  exporterName: string;
  exportedAt: number;
}

/** A name that is unique by `index`, stays inside its directory and is valid on Windows, macOS and Linux. */
export function buildEntryName(fileName: string, index: number): string {
  const characters = [
    ...fileName.replace(/[\p{Cc}\p{Cf}/\\:*?"<>|]|[. ]$/gu, '_'),
  ];
  const excessCount = Math.max(0, characters.length - MAX_ENTRY_NAME_LENGTH);
  characters.splice(MAX_ENTRY_NAME_LENGTH - MAX_EXTENSION_LENGTH, excessCount);
  return `${String(index + 1).padStart(2, '0')}-${characters.join('')}`;
}
