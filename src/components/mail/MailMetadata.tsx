import { useTranslation } from 'react-i18next';
import { getDateInTimeZone } from '../../../domain/common/calendar';
import type { MailItem } from '../../../domain/mail/MailItem';
import { useFormatters } from '../../i18n/useFormatters';
import { Columns, LabelValue, Section } from '../ui';

const MIN_COLUMN_WIDTH = 140;

export function MailMetadata({ item }: { item: MailItem }) {
  const { t } = useTranslation('mail');
  const { formatDate } = useFormatters();
  const { dispatch } = item;
  const shortFields = [
    ['ownerUnit', item.ownerUnitName],
    [
      'assignee',
      item.isWithRegistry ? t('detail.registry') : item.assigneeName,
    ],
    [
      'receivedAt',
      item.direction === 'out'
        ? null
        : formatDate(getDateInTimeZone(item.receivedAt, item.timeZone)),
    ],
    ['sentDate', dispatch?.sentDate && formatDate(dispatch.sentDate)],
    ['dueDate', item.dueDate && formatDate(item.dueDate)],
    ['letterDate', item.letterDate && formatDate(item.letterDate)],
    ['externalRef', item.externalRef],
    ['sendingUnit', item.sendingUnitName],
    ['trackingNumber', dispatch?.trackingNumber],
    ['correspondentFax', item.correspondentFax],
  ] as const;
  return (
    <Section title={t('detail.details')}>
      <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
        {shortFields
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <LabelValue
              key={field}
              label={t(`fields.${field}`)}
              value={value}
            />
          ))}
      </Columns>
      <LabelValue
        label={t('fields.correspondentEmail')}
        value={item.correspondentEmail}
      />
      <LabelValue
        label={t('fields.correspondentAddress')}
        value={item.correspondentAddress}
      />
    </Section>
  );
}
