import { useTranslation } from 'react-i18next';
import type {
  AuditField,
  AuditValue,
  FieldChange,
} from '../../../../domain/admin/AuditEntry';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWeekdayName } from '../sites/useWeekdayName';

/** Formats changed fields in the reader's language. */
export function useChangeText() {
  const { t } = useTranslation(['admin', 'approvals', 'common']);
  const { formatDate } = useFormatters();
  const getWeekdayName = useWeekdayName();
  const roleNames = t('common:roles', { returnObjects: true });
  const namesByField: Partial<Record<AuditField, Record<string, string>>> = {
    role: roleNames,
    extraRoles: roleNames,
    language: t('common:languages', { returnObjects: true }),
    approvalSteps: t('approvals:stepKinds', { returnObjects: true }),
  };

  function formatItem(field: AuditField, item: string | number): string {
    if (field === 'weekendDays') {
      return getWeekdayName(Number(item));
    }
    return field === 'holidays'
      ? formatDate(item)
      : (namesByField[field]?.[item] ?? String(item));
  }

  function formatValue(field: AuditField, value: AuditValue): string {
    if (value === null) {
      return t('audit.none');
    }
    if (typeof value === 'boolean') {
      return t(value ? 'audit.yes' : 'audit.no');
    }
    return [value]
      .flat()
      .map(item => formatItem(field, item))
      .join(', ');
  }

  const getTextParams = ({ field, before, after }: FieldChange) => ({
    label: t(`fields.${field}`),
    before: formatValue(field, before),
    after: formatValue(field, after),
  });
  return {
    describeChange: (change: FieldChange) =>
      t('audit.change', getTextParams(change)),
    describeNewValue: (change: FieldChange) =>
      t('audit.value', getTextParams(change)),
  };
}
