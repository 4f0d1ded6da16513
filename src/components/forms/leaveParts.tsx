import { useTranslation } from 'react-i18next';
import type { Absence, LeaveBalance } from '../../../domain/forms/leave';
import { Avatar, Notice, Row, Stack, Text } from '../ui';
import { FormStatusChip } from './FormStatusChip';
import { useFormText } from './useFormText';

export function useBalanceText() {
  const { t } = useTranslation('forms');
  const { formatDayCount } = useFormText();
  return ({
    year,
    approvedDayCount,
    pendingDayCount,
  }: LeaveBalance): string => {
    const approvedText = t('leave.taken', {
      year,
      days: formatDayCount(approvedDayCount),
    });
    const pendingText = t('leave.pending', {
      days: formatDayCount(pendingDayCount),
    });
    return pendingDayCount > 0
      ? `${approvedText}\n${pendingText}`
      : approvedText;
  };
}

export function OverlapNotice({
  title,
  overlaps,
}: {
  title: string;
  overlaps: Absence[];
}) {
  const { formatPeriod } = useFormText();
  return (
    overlaps.length > 0 && (
      <Notice
        tone="warning"
        title={title}
        message={overlaps.map(formatPeriod).join('\n')}
      />
    )
  );
}

export function AbsenceRow({ absence }: { absence: Absence }) {
  const { formatPeriod } = useFormText();
  return (
    <Row gap="smd">
      <Avatar name={absence.requesterName} />
      <Stack fill gap="xxs">
        <Row wrap justify="space-between">
          <Text>{absence.requesterName}</Text>
          <FormStatusChip
            status={absence.isApproved ? 'approved' : 'submitted'}
          />
        </Row>
        <Text variant="bodySmall" color="secondary">
          {formatPeriod(absence)}
        </Text>
      </Stack>
    </Row>
  );
}
