import { useTranslation } from 'react-i18next';
import type { BulkMoveResult } from '../../../domain/mail/contracts';
import type { MailSummary } from '../../../domain/mail/MailSummary';
import { useErrorText } from '../../i18n/useErrorText';
import { Button, Icon, Notice, Row, RowCard, Screen, Stack, Text } from '../ui';

export interface BulkReport {
  action: 'assign' | 'close' | 'archive';
  rows: MailSummary[];
  results: BulkMoveResult[];
}

/** The result of a bulk move for each item, refusals first. */
export function BulkReportView({
  report: { action, rows, results },
  onDone,
}: {
  report: BulkReport;
  onDone: () => void;
}) {
  const { t } = useTranslation(['mail', 'common']);
  const { describeDetails } = useErrorText();
  const refusals = results.filter(result => result.error);
  const successes = results.filter(result => !result.error);

  const renderResult = ({ mailId, error }: BulkMoveResult) => {
    const row = rows.find(({ id }) => id === mailId);
    const tone = error ? 'danger' : 'success';
    return (
      <Stack key={mailId} role="listitem">
        <RowCard tone={tone}>
          <Text variant="eyebrow" color="muted">
            {row?.reference}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {row?.subject ?? t('restricted.title')}
          </Text>
          <Row gap="xs" align="flex-start">
            <Icon
              name={error ? 'alert-circle-outline' : 'check-circle-outline'}
              tone={tone}
            />
            <Stack fill>
              <Text variant="bodySmall" tone={tone}>
                {error ? describeDetails(error) : t(`bulk.outcomes.${action}`)}
              </Text>
            </Stack>
          </Row>
        </RowCard>
      </Stack>
    );
  };

  return (
    <Screen
      title={t('bulk.resultTitle')}
      onBack={onDone}
      footer={<Button label={t('common:actions.done')} onPress={onDone} />}
    >
      <Notice
        tone={refusals.length > 0 ? 'warning' : 'success'}
        message={t('bulk.summary', {
          doneCount: successes.length,
          totalCount: results.length,
        })}
      />
      <Stack role="list" gap="sm">
        {[...refusals, ...successes].map(renderResult)}
      </Stack>
    </Screen>
  );
}
