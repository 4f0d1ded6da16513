import { ATTACHMENTS } from '../../domain/files/Attachment';
import {
  moveMailContract,
  registerMailContract,
  submitLetterContract,
} from '../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import type { MoveInput } from '../../domain/mail/Move';
import type {
  LetterContentInput,
  RegistrationInput,
} from '../../domain/mail/schemas';
import { toMailTarget } from '../../domain/mail/MailTarget';
import type { DocumentAccess } from './createDocumentAccess';
import type {
  Caller,
  CallInput,
  FunctionsClient,
} from './createFunctionsClient';
import { stageUpload, type FileContent } from './stageUpload';

export interface LetterOptions extends Partial<LetterContentInput> {
  mode?: 'approval' | 'send';
  files?: FileContent[];
}

export function buildRegistration(
  ownerUnitId: string,
  fields: Partial<RegistrationInput> = {},
): RegistrationInput {
  return {
    direction: 'in',
    channel: 'paper',
    subject: 'Request for a building permit',
    correspondentName: 'Nadia Benali',
    confidentiality: 'normal',
    receivedAt: Date.now(),
    ownerUnitId,
    ...fields,
  };
}

export function buildLetterContent(
  fields: Partial<LetterContentInput> = {},
): LetterContentInput {
  return {
    channel: 'email',
    subject: 'Your request for a building permit',
    correspondentName: 'Nadia Benali',
    correspondentEmail: 'nadia.benali@post.example',
    confidentiality: 'normal',
    body: 'Your permit is granted.',
    ...fields,
  };
}

/** Shorthands for the mail functions. Each command is sent with the item's current version. */
export function createMailClient(backend: FunctionsClient & DocumentAccess) {
  const getItem = (mailId: string) => backend.getDocument(MAIL_ITEMS, mailId);
  const getTarget = async (mailId: string) =>
    toMailTarget(await getItem(mailId));
  const stageFiles = (caller: Caller, files: FileContent[]) =>
    Promise.all(files.map(file => stageUpload(backend, caller, file)));

  async function submitLetter(
    caller: Caller,
    target: CallInput<typeof submitLetterContract>['target'],
    { mode = 'approval', files = [], ...fields }: LetterOptions,
  ) {
    const uploads = await stageFiles(caller, files);
    return backend.call(caller, submitLetterContract, {
      target,
      content: buildLetterContent(fields),
      uploads,
      mode,
    });
  }

  return {
    getItem,
    getTarget,
    async listAttachments(mailId: string) {
      const { attachmentIds } = await getItem(mailId);
      return Promise.all(
        attachmentIds.map(id => backend.getDocument(ATTACHMENTS, id)),
      );
    },
    async registerMail(
      caller: Caller,
      ownerUnitId: string,
      fields: Partial<RegistrationInput> = {},
      files: FileContent[] = [],
    ) {
      const uploads = await stageFiles(caller, files);
      return backend.call(caller, registerMailContract, {
        registration: buildRegistration(ownerUnitId, fields),
        uploads,
      });
    },
    async moveMail(caller: Caller, mailId: string, move: MoveInput) {
      return backend.call(caller, moveMailContract, {
        ...(await getTarget(mailId)),
        move,
      });
    },
    async submitReply(
      caller: Caller,
      originalId: string,
      options: LetterOptions = {},
    ) {
      return submitLetter(
        caller,
        { kind: 'reply', ...(await getTarget(originalId)) },
        options,
      );
    },
    async submitRevision(
      caller: Caller,
      letterId: string,
      options: LetterOptions = {},
    ) {
      return submitLetter(
        caller,
        { kind: 'revision', ...(await getTarget(letterId)) },
        options,
      );
    },
    submitNewLetter(
      caller: Caller,
      ownerUnitId: string,
      options: LetterOptions = {},
    ) {
      return submitLetter(caller, { kind: 'new', ownerUnitId }, options);
    },
  };
}

export type MailClient = ReturnType<typeof createMailClient>;
