import { randomUUID } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import type { NamedContent } from '../../functions/src/files/documents/PagedDocument';

/** Its text layer has the word "Enclosure", and is long enough that reading it needs no OCR. */
export async function createUniquePdf(): Promise<NamedContent> {
  const document = await PDFDocument.create();
  const text = `Enclosure to the request, numbered ${randomUUID()}\n`.repeat(4);
  document.addPage().drawText(text, { x: 40, y: 700, size: 10 });
  return { fileName: 'scan.pdf', content: Buffer.from(await document.save()) };
}
