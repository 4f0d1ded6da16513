import { useTranslation } from 'react-i18next';
import type { SubmittedForm } from '../../../domain/forms/FormRequest';
import { useFormatters } from '../../i18n/useFormatters';
import { ApprovalTrail } from '../approvals/ApprovalTrail';
import { Section, type TimelineEntry } from '../ui';

export function FormTrail({ form }: { form: SubmittedForm }) {
  const { t } = useTranslation('forms');
  const { formatDateTime } = useFormatters();
  const { approval, requesterName, withdrawnAt } = form;
  const laterEntries: TimelineEntry[] = withdrawnAt
    ? [
        {
          id: 'withdrawal',
          icon: 'undo-variant',
          tone: 'neutral',
          title: t('detail.withdrawnBy', { name: requesterName }),
          caption: formatDateTime(withdrawnAt),
        },
      ]
    : [];
  return (
    <Section title={t('detail.trail')}>
      <ApprovalTrail
        approval={approval}
        isWithdrawn={withdrawnAt !== null}
        laterEntries={laterEntries}
      />
    </Section>
  );
}
