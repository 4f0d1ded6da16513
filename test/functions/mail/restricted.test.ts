import { expect, test } from 'vitest';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { getFileLinkContract } from '../../../domain/files/contracts';
import {
  deleteMailContract,
  readDispatchLabelContract,
  readMailContract,
} from '../../../domain/mail/contracts';
import { getOutcome } from '../../support/getOutcome';
import { createPdfFile, setUpMailBackend } from './setUpMailBackend';

const {
  backend,
  users,
  units,
  mail,
  createRegisteredItem,
  createAssignedItem,
  createSubmittedReply,
  listEvents,
  getSummary,
} = await setUpMailBackend();

const RESTRICTED = {
  confidentiality: 'restricted',
  subject: 'Disciplinary hearing',
  correspondentName: 'Hugo Marchand',
} as const;
const CONTENT_PATTERN = /Disciplinary|Marchand/;

async function listViewerIds(mailId: string) {
  return (await listEvents(mailId))
    .filter(event => event.isView)
    .map(event => event.fromUserId);
}

test('only the assignee, the owner unit’s manager and admins can read it', async () => {
  const mailId = await createAssignedItem(RESTRICTED);
  const readerNames = [];
  for (const [name, user] of Object.entries(users)) {
    if (
      (await getOutcome(backend.call(user, readMailContract, { mailId }))) ===
      'ok'
    ) {
      readerNames.push(name);
    }
  }
  expect(readerNames).toEqual(['admin', 'manager', 'processor']);
});

test('a read is logged, and changes neither version nor status', async () => {
  const mailId = await createAssignedItem(RESTRICTED);
  const { events } = await backend.call(users.processor, readMailContract, {
    mailId,
  });
  expect(events.at(-1)).toMatchObject({
    type: 'annotated',
    comment: 'viewed',
    isView: true,
    fromUserId: users.processor.id,
  });
  expect(await mail.getItem(mailId)).toMatchObject({
    version: 2,
    status: 'assigned',
  });
});

test('a typed comment "viewed" is an ordinary annotation', async () => {
  const mailId = await createAssignedItem(RESTRICTED);
  await mail.moveMail(users.manager, mailId, {
    action: 'annotate',
    comment: 'viewed',
  });
  expect(await listViewerIds(mailId)).toEqual([]);
});

test('a file link is logged', async () => {
  const mailId = await createAssignedItem(RESTRICTED, [await createPdfFile()]);
  const { attachments } = await backend.call(users.manager, readMailContract, {
    mailId,
  });
  await backend.call(users.processor, getFileLinkContract, {
    parentType: 'mail',
    parentId: mailId,
    fileId: String(attachments[0]?.id),
  });
  expect(await listViewerIds(mailId)).toEqual([
    users.manager.id,
    users.processor.id,
  ]);
});

test('the clerk’s receipt holds no content', async () => {
  const receipt = await mail.registerMail(
    users.clerk,
    units.finance.id,
    RESTRICTED,
  );
  expect(receipt.canRead).toBe(false);
  expect(JSON.stringify(receipt)).not.toMatch(CONTENT_PATTERN);
});

test('a reply is restricted like its original, whatever the request says', async () => {
  const { replyId } = await createSubmittedReply(
    { confidentiality: 'normal' },
    RESTRICTED,
  );
  expect((await mail.getItem(replyId)).confidentiality).toBe('restricted');
});

test('list rows hold no content', async () => {
  const { originalId, replyId } = await createSubmittedReply(
    RESTRICTED,
    RESTRICTED,
  );
  const rows = await Promise.all([
    getSummary(originalId),
    getSummary(replyId),
    backend.getDocument(PENDING_APPROVALS, replyId),
  ]);
  expect(JSON.stringify(rows)).not.toMatch(CONTENT_PATTERN);
});

test('views do not block a deletion', async () => {
  const mailId = await createRegisteredItem(RESTRICTED);
  await backend.call(users.manager, readMailContract, { mailId });
  expect(
    await getOutcome(
      backend.call(users.clerk, deleteMailContract, { mailId, version: 1 }),
    ),
  ).toBe('ok');
});

test('a dispatching clerk gets the address only, and is logged', async () => {
  const { replyId } = await createSubmittedReply(
    { ...RESTRICTED, channel: 'paper', correspondentAddress: '4 Mill Lane' },
    RESTRICTED,
  );
  await mail.moveMail(users.manager, replyId, { action: 'approve' });
  const upload = await stageUpload(
    backend,
    users.processor,
    await createPdfFile(),
  );
  await mail.moveMail(users.processor, replyId, {
    action: 'attachLetterPdf',
    upload,
  });

  const label = await backend.call(users.clerk, readDispatchLabelContract, {
    mailId: replyId,
  });

  expect(label.correspondentAddress).toBe('4 Mill Lane');
  expect(JSON.stringify(label)).not.toContain('Disciplinary');
  expect(await listViewerIds(replyId)).toEqual([users.clerk.id]);
});
