import type { FileContent } from '../backend/stageUpload';
import { drawLetterPdf } from '../sample/drawLetterPdf';

export async function drawQuote(): Promise<FileContent> {
  const content = await drawLetterPdf({
    senderName: 'Ruth Calloway',
    senderOrganisation: 'Meridian Survey Supplies',
    senderAddress: '8 Foundry Lane\nWexcombe WX3 7QP',
    externalRef: 'Q-20418',
    writtenAt: Date.now(),
    subject: 'Quotation for survey equipment',
    text: 'We are pleased to quote for two rugged tablets at 689.00 each and three laser distance meters at 124.50 each, delivery included. This quotation is valid for 30 days.',
  });
  return { fileName: 'Meridian quote.pdf', content };
}
