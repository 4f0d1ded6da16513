import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import type { Language } from '../../../domain/common/Preferences';
import { countOverdueDays } from '../../../domain/mail/deadlines';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { createTranslator } from '../runtime/createTranslator';
import type { Digest } from './loadDigest';

const MAX_SECTION_LINE_COUNT = 15;
const SECTION_NAMES = [
  'overdue',
  'dueSoon',
  'approvals',
  'arrived',
  'unitOverdue',
] as const;

const translate = createTranslator({
  en: {
    subject: 'Your day in Chancery',
    overdue: 'Late',
    dueSoon: 'Due today or tomorrow',
    approvals: 'Waiting for your decision',
    arrived: 'New or changed since yesterday',
    unitOverdue: 'Late in your unit',
    restricted: 'Restricted item',
    daysLate_one: '{{count}} day late',
    daysLate_other: '{{count}} days late',
    more: 'More in the app',
    footer: 'You can turn this e-mail off under Account in Chancery.',
  },
  fr: {
    subject: 'Votre journée dans Chancery',
    overdue: 'En retard',
    dueSoon: 'À traiter aujourd’hui ou demain',
    approvals: 'En attente de votre décision',
    arrived: 'Nouveau ou modifié depuis hier',
    unitOverdue: 'En retard dans votre service',
    restricted: 'Courrier confidentiel',
    daysLate_one: '{{count}} jour de retard',
    daysLate_other: '{{count}} jours de retard',
    more: 'La suite dans l’application',
    footer: 'Vous pouvez désactiver cet e-mail dans Chancery, sous Compte.',
  },
});

/** Rows of restricted mail hold no subject, so no line can reveal one. */
function formatLine(
  row: MailSummary | PendingApproval,
  language: Language,
  now: number,
): string {
  const title =
    ('title' in row ? row.title : row.subject) ??
    translate(language, 'restricted');
  const overdueDayCount = 'dueDate' in row ? countOverdueDays(row, now) : 0;
  const suffix =
    overdueDayCount > 0
      ? ` (${translate(language, 'daysLate', { count: overdueDayCount })})`
      : '';
  return `- ${row.reference}  ${title}${suffix}`;
}

/** Returns null when there is nothing to tell. */
export function composeDigest(
  digest: Digest,
  language: Language,
  now: number,
): { subject: string; text: string } | null {
  const sections = SECTION_NAMES.filter(name => digest[name].length > 0).map(
    name => {
      const lines = digest[name]
        .slice(0, MAX_SECTION_LINE_COUNT)
        .map(row => formatLine(row, language, now));
      const overflowLines =
        digest[name].length > lines.length
          ? [`- ${translate(language, 'more')}`]
          : [];
      return [translate(language, name), ...lines, ...overflowLines].join('\n');
    },
  );
  if (sections.length === 0) {
    return null;
  }
  return {
    subject: translate(language, 'subject'),
    text: [...sections, translate(language, 'footer')].join('\n\n'),
  };
}
