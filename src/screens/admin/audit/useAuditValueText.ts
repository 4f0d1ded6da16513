import { useTranslation } from 'react-i18next';
import type {
  AuditField,
  AuditValue,
} from '../../../../domain/admin/AuditEntry';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWeekdayName } from '../sites/useWeekdayName';

/** Returns a function that words a logged value in the reader's language. */
export function useAuditValueText() {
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

  return (field: AuditField, value: AuditValue): string => {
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
  };
}
