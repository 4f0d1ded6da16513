import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/common/calendar';
import type { Deputy, User } from '../../../domain/organisation/User';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../ui';

/** The user's deputy, unless the period is over. */
export function getCurrentDeputy({ deputy }: User, now: number): Deputy | null {
  return deputy && deputy.endDate >= toCalendarDate(new Date(now))
    ? deputy
    : null;
}

export function DeputyNotice({ deputy }: { deputy: Deputy }) {
  const { t } = useTranslation('approvals');
  const { formatDate } = useFormatters();
  return (
    <Notice
      icon="account-switch-outline"
      message={t('deputy.current', {
        name: deputy.userName,
        startDate: formatDate(deputy.startDate),
        endDate: formatDate(deputy.endDate),
      })}
    />
  );
}
