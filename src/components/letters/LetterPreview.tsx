import type { Attachment } from '../../../domain/files/Attachment';
import type { MailItem } from '../../../domain/mail/MailItem';
import { buildLetterDocument, toLetterView } from './buildLetterDocument';
import { PrintPreview } from './print/PrintPreview';

export interface LetterProps {
  item: MailItem;
  attachments: readonly Attachment[];
}

/** The letter as it will leave. Renders nothing for an item that was not written in the composer. */
export function LetterPreview({ item, attachments }: LetterProps) {
  const view = toLetterView(item, attachments);
  return view && <PrintPreview document={buildLetterDocument(view)} />;
}
