import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../domain/common/calendar';
import { countOverdueDays } from '../../../domain/mail/deadlines';
import { isOpen, type MailItem } from '../../../domain/mail/MailItem';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon, Row, Text } from '../ui';

interface DueLabelProps {
  mail: Pick<MailItem, 'dueDate' | 'status' | 'timeZone' | 'closedAt'>;
  now: number;
}

/** The deadline of an open item, or the closing date of any other. */
export function DueLabel({ mail, now }: DueLabelProps) {
  const { t } = useTranslation('mail');
  const { formatDate } = useFormatters();
  if (!isOpen(mail)) {
    return (
      mail.closedAt !== null && (
        <Text variant="caption" color="muted">
          {t('due.closed', { date: formatDate(mail.closedAt) })}
        </Text>
      )
    );
  }
  if (!mail.dueDate) {
    return null;
  }
  if (mail.dueDate > getDateInTimeZone(now, mail.timeZone)) {
    return (
      <Text variant="caption" color="muted">
        {t('due.on', { date: formatDate(mail.dueDate) })}
      </Text>
    );
  }
  const overdueDayCount = countOverdueDays(mail, now);
  const tone = overdueDayCount > 0 ? 'danger' : 'warning';
  return (
    <Row gap="xs">
      <Icon name="clock-alert-outline" size="xs" tone={tone} />
      <Text variant="captionStrong" tone={tone}>
        {overdueDayCount > 0
          ? t('due.overdue', { count: overdueDayCount })
          : t('due.today')}
      </Text>
    </Row>
  );
}
