import { zipSync } from 'fflate';
import {
  compareEvents,
  ROUTING_EVENTS,
} from '../../../../domain/mail/RoutingEvent';
import { MAIL_ROLES } from '../../../../domain/organisation/User';
import { exportMailContract } from '../../../../domain/reports/contracts';
import {
  createDownloadLink,
  readStoredFile,
  storeTemporaryFile,
} from '../../files/storedFiles';
import { loadReadableMail } from '../../mail/loadReadableMail';
import { listMailAttachments } from '../../mail/mailAttachments';
import { prefetchMailItem } from '../../mail/mailStore';
import { getCollection, listDocuments } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import type { CallContext } from '../../runtime/Services';
import { createReportTexts, type ReportTexts } from '../createReportTexts';
import { buildEntryName, type MailExport } from './MailExport';
import { writeRecordJson } from './writeRecordJson';

async function loadMailExport(
  context: CallContext,
  mailId: string,
): Promise<MailExport> {
  const item = await loadReadableMail(context, mailId);
  const [site, events, attachments] = await Promise.all([
    context.directory.getSite(item.siteId),
    listDocuments(
      getCollection(context.firestore, ROUTING_EVENTS).where(
        'mailId',
        '==',
        mailId,
      ),
    ),
    listMailAttachments(context, item),
  ]);
  return {
    item,
    events: events.sort(compareEvents),
    files: attachments.map((attachment, index) => ({
      ...attachment,
      path: `documents/${buildEntryName(attachment.fileName, index)}`,
    })),
    organisationName: site.letterhead.organisationName,
    exporterName: context.caller.displayName,
    exportedAt: context.now,
  };
}

async function buildZip(
  context: CallContext,
  mailExport: MailExport,
  texts: ReportTexts,
): Promise<Buffer> {
  const { renderRecordPdf } = await import('./renderRecordPdf');
  const { item, files } = mailExport;
  const originals = await Promise.all(
    files.map(async file => [
      file.path,
      (await readStoredFile(context, file)).content,
    ]),
  );
  // These hashes were recorded on upload, so checking them also detects a change in storage.
  const checksums = files.map(({ sha256, path }) => `${sha256}  ${path}\n`);
  const entries = {
    [`${item.reference}.pdf`]: await renderRecordPdf(mailExport, texts),
    [`${item.reference}.json`]: Buffer.from(writeRecordJson(mailExport)),
    'SHA256SUMS.txt': Buffer.from(checksums.join('')),
    ...Object.fromEntries(originals),
  };
  // PDFs and images are already compressed.
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

export const exportMail = defineCallable(
  exportMailContract,
  { roles: MAIL_ROLES, profile: 'compute', prefetch: prefetchMailItem },
  async (context, { mailId, language }) => {
    const mailExport = await loadMailExport(context, mailId);
    const { reference, timeZone } = mailExport.item;
    const file = await storeTemporaryFile(context, {
      fileName: `${reference}.zip`,
      mime: 'application/zip',
      content: await buildZip(
        context,
        mailExport,
        createReportTexts(language, timeZone),
      ),
    });
    return createDownloadLink(context, file);
  },
);
