import { saveLetterTemplateContract } from '../../domain/letters/contracts';
import type { LetterTemplateFields } from '../../domain/letters/LetterTemplate';
import { createMailClient } from '../backend/createMailClient';
import type { SampleContext } from './SampleContext';

export const PAPER_LETTER_SUBJECT =
  'Public inquiry into the Mill Lane footbridge';
export const REFUSED_EMAIL_SUBJECT = 'Site visit at Orchard Close';

const TEMPLATES: LetterTemplateFields[] = [
  {
    name: 'Holding reply',
    language: 'en',
    subject: '',
    body: 'Dear {{recipient}},\n\nThank you for your letter, which we received on {{receivedDate}}. The {{unit}} team is looking into the matter, and you will have a full answer within twenty working days.\n\nPlease quote our reference if you write to us in the meantime.\n\nYours sincerely,',
  },
  {
    name: 'Request for missing documents',
    language: 'en',
    subject: 'Documents needed for your application',
    body: 'Dear {{recipient}},\n\nWe cannot consider your application until we have the documents listed in the enclosure. Please send them within thirty days of {{today}}.\n\nYours sincerely,',
  },
  {
    name: 'Réponse d’attente',
    language: 'fr',
    subject: '',
    body: 'Madame, Monsieur,\n\nNous avons bien reçu votre courrier le {{receivedDate}}. Il est à l’étude, et vous recevrez une réponse sous vingt jours ouvrés.\n\nVeuillez agréer nos salutations distinguées.',
  },
];

export async function loadSample({
  backend,
  users,
  units,
}: SampleContext): Promise<void> {
  for (const fields of TEMPLATES) {
    await backend.call(users.admin, saveLetterTemplateContract, {
      target: null,
      fields,
    });
  }

  const mail = createMailClient(backend);
  await mail.submitNewLetter(users.manager, units.planning.id, {
    mode: 'send',
    channel: 'paper',
    subject: PAPER_LETTER_SUBJECT,
    correspondentName: 'Judith Amory',
    correspondentOrg: 'Mill Lane Residents’ Association',
    correspondentAddress: '4 Mill Lane\nWexcombe WX2 7PL',
    correspondentEmail: null,
    body: 'Dear Ms Amory,\n\nThe council will hold a public inquiry into the replacement of the Mill Lane footbridge. The plans can be seen at County Hall on working days.\n\nIf your association wishes to speak, please tell us within three weeks.\n\nYours sincerely,',
  });

  backend.smtp.behavior = 'refuse';
  await mail.submitNewLetter(users.manager, units.planning.id, {
    mode: 'send',
    subject: REFUSED_EMAIL_SUBJECT,
    correspondentName: 'Owen Pritchard',
    correspondentEmail: 'owen.pritchard@post.example',
    body: 'Dear Mr Pritchard,\n\nOur surveyor will visit the site next Tuesday at 10:00.\n\nYours sincerely,',
  });
  backend.smtp.behavior = 'accept';
}
