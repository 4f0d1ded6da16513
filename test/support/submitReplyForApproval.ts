import type { MailClient } from '../../dev/backend/createMailClient';
import type { Organisation } from '../../dev/backend/standardOrganisation';

/** Registers an item for Finance and leaves the processor's e-mail reply waiting for the manager. */
export async function submitReplyForApproval(
  mail: MailClient,
  { users, units }: Pick<Organisation, 'users' | 'units'>,
) {
  const original = await mail.registerMail(users.clerk, units.finance.id);
  await mail.moveMail(users.manager, original.mailId, {
    action: 'assign',
    userId: users.processor.id,
  });
  return {
    original,
    reply: await mail.submitReply(users.processor, original.mailId),
  };
}
