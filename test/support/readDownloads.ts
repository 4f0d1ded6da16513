import { buffer } from 'node:stream/consumers';
import type { Locator } from '@playwright/test';
import type { DownloadLink } from '../../domain/files/contracts';
import { withDocument } from '../../functions/src/files/documents/withDocument';

export async function fetchDownload({ url }: DownloadLink): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Download failed: status=${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Clicks `button`, and returns the file that the app shares. */
export async function clickAndDownload(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}

/** The text of each page, with each run of white space as one space. */
export function readPdfPages(content: Uint8Array): Promise<string[]> {
  return withDocument(
    {
      fileName: 'export.pdf',
      mime: 'application/pdf',
      content: Buffer.from(content),
    },
    async document => {
      const pages = [];
      for (let index = 0; index < document.pageCount; index += 1) {
        const text = await document.readPageText(index);
        pages.push(text.replace(/\s+/g, ' '));
      }
      return pages;
    },
  );
}
