import { useTranslation } from 'react-i18next';
import { getLeaveContextContract } from '../../../../domain/forms/contracts';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import {
  AbsenceRow,
  OverlapNotice,
  useBalanceText,
} from '../../../components/forms/leaveParts';
import {
  ErrorState,
  LabelValue,
  Section,
  SkeletonList,
  Stack,
} from '../../../components/ui';
import { useCallableQuery } from '../../../hooks/useCallableQuery';

/** What an approver weighs: who else in the unit is away, and the requester's other leave. */
export function LeaveContextSection({ form }: { form: SubmittedForm }) {
  const { t } = useTranslation('forms');
  const describeBalance = useBalanceText();
  const { data, error, refetch } = useCallableQuery(
    getLeaveContextContract,
    { formId: form.id },
    { staleTime: 0 },
  );
  const { requesterName: name, unitName } = form;
  if (!data) {
    return (
      <Section title={t('leave.beforeDeciding')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={1} />
        )}
      </Section>
    );
  }
  const { balance, ownOverlaps, colleagueAbsences } = data;
  return (
    <Section title={t('leave.beforeDeciding')}>
      <OverlapNotice
        title={t('leave.requesterOverlap', { name })}
        overlaps={ownOverlaps}
      />
      <LabelValue
        label={t('leave.alsoAway', { unitName })}
        value={colleagueAbsences.length === 0 ? t('leave.nobodyAway') : null}
      >
        <Stack gap="smd">
          {colleagueAbsences.map(absence => (
            <AbsenceRow key={absence.formId} absence={absence} />
          ))}
        </Stack>
      </LabelValue>
      <LabelValue
        label={t('leave.otherLeave', { name })}
        value={describeBalance(balance)}
      />
    </Section>
  );
}
