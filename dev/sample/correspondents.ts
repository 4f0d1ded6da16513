import { createMailClient } from '../backend/createMailClient';
import { SAMPLE_SENDERS } from './mailData';
import type { SampleContext } from './SampleContext';

const LETTER_AGE_DAYS = 150;

/** The directory fills itself from the sample mail. These add a duplicate to merge and an Arabic name. */
const LETTERS = [
  {
    subject: 'Change of office hours',
    correspondentName: 'R. Hale',
    correspondentOrg: SAMPLE_SENDERS.architect[1],
    correspondentFax: '01632 960418',
  },
  {
    subject: 'دعوة إلى ملتقى المدن الساحلية',
    correspondentName: 'ليلى بن صالح',
    correspondentOrg: 'بلدية المرسى',
  },
];

export async function loadSample({
  backend,
  users,
  units,
  setDaysAgo,
}: SampleContext): Promise<void> {
  const mail = createMailClient(backend);
  const receivedAt = setDaysAgo(LETTER_AGE_DAYS);
  for (const letter of LETTERS) {
    const { mailId } = await mail.registerMail(users.clerk, units.planning.id, {
      ...letter,
      receivedAt,
    });
    await mail.moveMail(users.clerk, mailId, { action: 'close' });
    await mail.moveMail(users.clerk, mailId, { action: 'archive' });
  }
}
