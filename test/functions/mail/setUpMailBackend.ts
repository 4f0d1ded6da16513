import { PDFDocument } from 'pdf-lib';
import { afterEach } from 'vitest';
import {
  createMailClient,
  type LetterOptions,
} from '../../../dev/backend/createMailClient';
import type { FileContent } from '../../../dev/backend/stageUpload';
import { MAIL_SUMMARIES } from '../../../domain/mail/MailSummary';
import {
  compareEvents,
  ROUTING_EVENTS,
} from '../../../domain/mail/RoutingEvent';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import {
  getCollection,
  listDocuments,
} from '../../../functions/src/runtime/collections';
import { setUpBackend } from '../../support/setUpBackend';

export async function createPdfFile(
  fileName = 'letter.pdf',
  text = 'Annual accounts',
): Promise<FileContent> {
  const document = await PDFDocument.create();
  document.addPage().drawText(text, { x: 50, y: 700, size: 11 });
  return { fileName, content: await document.save() };
}

/** The standard backend, with shorthands that bring an item of the Finance unit to a given state. */
export async function setUpMailBackend() {
  const { backend, users, units, sites } = await setUpBackend({
    triggersJobs: false,
  });
  const mail = createMailClient(backend);
  afterEach(() => {
    backend.clock.reset();
    backend.smtp.reset();
  });

  async function createRegisteredItem(
    fields: Partial<RegistrationInput> = {},
    files: FileContent[] = [],
  ) {
    const { mailId } = await mail.registerMail(
      users.clerk,
      units.finance.id,
      fields,
      files,
    );
    return mailId;
  }

  async function createAssignedItem(
    fields: Partial<RegistrationInput> = {},
    files: FileContent[] = [],
  ) {
    const mailId = await createRegisteredItem(fields, files);
    await mail.moveMail(users.manager, mailId, {
      action: 'assign',
      userId: users.processor.id,
    });
    return mailId;
  }

  async function createSubmittedReply(
    options: LetterOptions = {},
    originalFields: Partial<RegistrationInput> = {},
  ) {
    const originalId = await createAssignedItem(originalFields);
    const { mailId: replyId } = await mail.submitReply(
      users.processor,
      originalId,
      options,
    );
    return { originalId, replyId };
  }

  async function listEvents(mailId: string) {
    const events = await listDocuments(
      getCollection(backend.firestore, ROUTING_EVENTS).where(
        'mailId',
        '==',
        mailId,
      ),
    );
    return events.sort(compareEvents);
  }

  const getSummary = (mailId: string) =>
    backend.getDocument(MAIL_SUMMARIES, mailId);

  return {
    backend,
    users,
    units,
    sites,
    mail,
    createRegisteredItem,
    createAssignedItem,
    createSubmittedReply,
    listEvents,
    getSummary,
  };
}
