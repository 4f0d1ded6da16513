import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../../domain/common/calendar';
import type { DateRange } from '../../../../domain/forms/FormInput';
import { hasRole } from '../../../../domain/organisation/User';
import { DeputyNotice } from '../../../components/approvals/DeputyNotice';
import { Notice } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';

/** Offers a manager to name a deputy for an approved leave that is not over. */
export function DeputyOffer({
  period: { startDate, endDate },
}: {
  period: DateRange;
}) {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const today = toCalendarDate(new Date(useNow()));
  if (!hasRole(user, 'manager') || endDate < today) {
    return null;
  }
  const { deputy } = user;
  if (deputy && deputy.startDate <= startDate && endDate <= deputy.endDate) {
    return <DeputyNotice deputy={deputy} />;
  }
  return (
    <Notice
      icon="account-switch-outline"
      message={t('detail.deputyQuestion')}
      action={{
        label: t('detail.nameDeputy'),
        onPress: () => navigation.navigate('Deputy', { startDate, endDate }),
      }}
    />
  );
}
