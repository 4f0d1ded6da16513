import { useTranslation } from 'react-i18next';
import { getEffectiveDueDate } from '../../../domain/mail/deadlines';
import { isRestricted, type MailItem } from '../../../domain/mail/MailItem';
import { getCorrespondentLabel } from '../../../domain/mail/MailSummary';
import { PaperLabelChip } from '../offline/PaperLabelChip';
import { Chip, Row, Stack, Text } from '../ui';
import { DueLabel } from './DueLabel';
import { MailStatusChip } from './MailStatusChip';

export function MailHeading({ item, now }: { item: MailItem; now: number }) {
  const { t } = useTranslation('mail');
  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <Text selectable role="heading" variant="title">
          {item.subject}
        </Text>
        <Text color="secondary">
          {t(item.direction === 'out' ? 'detail.to' : 'detail.from', {
            name: getCorrespondentLabel(item),
          })}
        </Text>
      </Stack>
      <Row wrap>
        <MailStatusChip
          status={item.status}
          dispatchState={item.dispatch?.state}
        />
        {item.priority === 'urgent' && (
          <Chip tone="danger" icon="flag" label={t('priority.urgent')} />
        )}
        {isRestricted(item) && (
          <Chip icon="lock" label={t('confidentiality.restricted')} />
        )}
        {item.letter?.isInterim && <Chip label={t('detail.interim')} />}
        {item.paperLabel !== null && <PaperLabelChip label={item.paperLabel} />}
        <DueLabel
          mail={{ ...item, dueDate: getEffectiveDueDate(item) }}
          now={now}
        />
      </Row>
    </Stack>
  );
}
