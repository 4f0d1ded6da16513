import type { Page } from '@playwright/test';
import { LEASE_LETTER, scanLetter } from '../../dev/sample/scanLetter';
import { pickFiles } from './pickFiles';

/** Picks a tilted photo of `LEASE_LETTER`, without its body, through the button named `buttonName`. */
export async function attachLetterPhoto(
  page: Page,
  buttonName: string,
): Promise<void> {
  const scan = await scanLetter({ ...LEASE_LETTER, text: '' });
  const buffer = await scan
    .rotate(4, { background: '#8a7560' })
    .jpeg()
    .toBuffer();
  await pickFiles(page, { 'Lease letter.jpg': buffer }, buttonName);
}
