import type { Sharp } from 'sharp';
import {
  MAX_IMAGE_SIDE,
  type GrayImage,
} from '../../domain/reading/image/GrayImage';
import { loadBitmap } from '../../functions/src/files/documents/bitmaps';
import { withDocument } from '../../functions/src/files/documents/withDocument';
import { drawLetterPdf, type PrintedLetter } from './drawLetterPdf';

export const LEASE_LETTER = {
  senderName: 'Imogen Hartley',
  senderOrganisation: 'Harbour Estates Ltd',
  senderAddress: '8 Quay Road\nPortlow PL4 7TN',
  externalRef: 'HE/2026/0417',
  writtenAt: new Date(2026, 2, 14, 12).getTime(),
  subject: 'Renewal of the lease for the north depot',
  text: 'The lease of the north depot ends on 30 June 2026. We propose to renew it for five years on the present terms, and to repair the loading bay at our own cost before the winter.',
} satisfies PrintedLetter;

/** A letter as an image with no text layer, `edgePixels` high. */
export async function scanLetter(
  letter: PrintedLetter,
  edgePixels = 1400,
): Promise<Sharp> {
  const content = Buffer.from(await drawLetterPdf(letter));
  return withDocument(
    { fileName: 'letter.pdf', mime: 'application/pdf', content },
    async document => loadBitmap(await document.renderPage(0, edgePixels)),
  );
}

export async function toGrayImage(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
