import { DAY_MS, getDateInTimeZone } from '../../domain/common/calendar';
import { splitWords } from '../../domain/common/text';
import { createMailClient } from '../backend/createMailClient';
import type { FileContent } from '../backend/stageUpload';
import { drawLetterPdf } from './drawLetterPdf';
import {
  SAMPLE_LETTERS,
  SAMPLE_SENDERS,
  SAMPLE_STAGES,
  type SampleLetter,
} from './mailData';
import { SAMPLE_UNITS } from './organisationData';
import type { SampleContext } from './SampleContext';

const PROCESSORS_BY_UNIT = {
  planning: 'processor',
  highways: 'highwaysProcessor',
  finance: 'financeProcessor',
  harbour: 'harbourProcessor',
} as const;
const POSTAL_DELAY_MS = 2 * DAY_MS;
const DAYS_PER_STAGE = 0.9;

function getCorrespondentFields({ sender }: SampleLetter) {
  const [correspondentName, correspondentOrg, correspondentAddress] =
    SAMPLE_SENDERS[sender];
  const correspondentEmail = `${splitWords(correspondentName).join('.')}@post.example`;
  return {
    correspondentName,
    correspondentOrg,
    correspondentAddress,
    correspondentEmail,
  };
}

async function drawScans(
  { sender, subject, text, fields }: SampleLetter,
  writtenAt: number,
): Promise<FileContent[]> {
  if (!text) {
    return [];
  }
  const [senderName, senderOrganisation, senderAddress] =
    SAMPLE_SENDERS[sender];
  const content = await drawLetterPdf({
    senderName,
    senderOrganisation,
    senderAddress,
    externalRef: fields?.externalRef ?? null,
    writtenAt,
    subject,
    text,
  });
  return [{ fileName: `Letter from ${senderName}.pdf`, content }];
}

async function loadLetter(
  { backend, users, units, setDaysAgo }: SampleContext,
  letter: SampleLetter,
): Promise<void> {
  const mail = createMailClient(backend);
  const manager = users[SAMPLE_UNITS[letter.unit].manager];
  const processor = users[PROCESSORS_BY_UNIT[letter.unit]];
  const heading = {
    ...getCorrespondentFields(letter),
    subject: letter.subject,
    externalRef: letter.fields?.externalRef,
  };

  const receivedAt = setDaysAgo(letter.daysAgo);
  const writtenAt = receivedAt - POSTAL_DELAY_MS;
  const fields = {
    ...heading,
    receivedAt,
    letterDate: getDateInTimeZone(writtenAt, 'UTC'),
    ...letter.fields,
  };
  const { mailId } = await mail.registerMail(
    users.clerk,
    units[letter.unit].id,
    fields,
    await drawScans(letter, writtenAt),
  );

  /** Also moves the clock to the time of `stage`. */
  function reachesStage(stage: SampleLetter['stage']): boolean {
    const stageIndex = SAMPLE_STAGES.indexOf(stage);
    const isReached = stageIndex <= SAMPLE_STAGES.indexOf(letter.stage);
    if (isReached) {
      setDaysAgo(letter.daysAgo - stageIndex * DAYS_PER_STAGE);
    }
    return isReached;
  }

  if (reachesStage('assigned')) {
    await mail.moveMail(manager, mailId, {
      action: 'assign',
      userId: processor.id,
      comment: 'Please prepare an answer.',
    });
  }
  if (reachesStage('started') && letter.text) {
    await mail.moveMail(processor, mailId, {
      action: 'annotate',
      comment: 'I have asked for the earlier file.',
    });
  }
  if (letter.reply && reachesStage('answered')) {
    const body = `Dear ${heading.correspondentName},\n\nThank you for your letter. ${letter.reply.text}\n\nYours sincerely,`;
    const reply = await mail.submitReply(processor, mailId, {
      ...heading,
      channel: letter.reply.channel,
      body,
    });
    if (reachesStage('approved')) {
      await mail.moveMail(manager, reply.mailId, { action: 'approve' });
    }
    if (reachesStage('closed')) {
      await mail.moveMail(processor, reply.mailId, { action: 'close' });
    }
  }
  if (reachesStage('closed')) {
    await mail.moveMail(processor, mailId, { action: 'close' });
  }
  if (reachesStage('archived')) {
    await mail.moveMail(users.clerk, mailId, { action: 'archive' });
  }
}

export async function loadSample(context: SampleContext): Promise<void> {
  for (const letter of SAMPLE_LETTERS) {
    await loadLetter(context, letter);
  }
  const { backend, users, units, setDaysAgo } = context;
  const mail = createMailClient(backend);
  const memo = await mail.registerMail(users.clerk, units.planning.id, {
    direction: 'internal',
    channel: 'hand',
    correspondentName: '',
    sendingUnitId: units.finance.id,
    subject: 'Budget estimates for next year',
    body: 'Please send your unit’s estimates by the end of the month.',
    receivedAt: setDaysAgo(0.05),
  });
  await mail.moveMail(users.manager, memo.mailId, {
    action: 'copy',
    userId: users.processor.id,
    comment: 'I will need your figures next week.',
  });
}
