import type { Language } from '../common/Preferences';
import type { Letter, MailItem } from '../mail/MailItem';

const REFERENCE_LABELS: Record<Language, { ours: string; yours: string }> = {
  en: { ours: 'Our reference:', yours: 'Your reference:' },
  fr: { ours: 'Nos références :', yours: 'Vos références :' },
};

type EmailFields = Pick<
  MailItem,
  'reference' | 'subject' | 'body' | 'externalRef'
>;

/** The subject and text with which an e-mail letter leaves. */
export function composeEmail(
  item: EmailFields,
  letter: Letter,
): { subject: string; text: string } {
  const labels = REFERENCE_LABELS[letter.language];
  const { organisationName, address, contactLine, footer } = letter.letterhead;
  const paragraphs = [
    [
      `${labels.ours} ${item.reference}`,
      item.externalRef && `${labels.yours} ${item.externalRef}`,
    ],
    [item.body],
    [letter.signatoryName, letter.signatoryUnitName],
    [organisationName, address, contactLine, footer],
  ];
  return {
    subject: `${item.subject} [${item.reference}]`,
    text: paragraphs
      .map(lines => lines.filter(Boolean).join('\n'))
      .join('\n\n'),
  };
}
