import { useTranslation } from 'react-i18next';
import type { EntryOutcome } from '../../../domain/intake/contracts';
import type { BulkLine } from '../../../domain/intake/planBulkRegistration';
import { useErrorText } from '../../i18n/useErrorText';
import { Icon, Row, Stack, Text } from '../ui';
import { useEntryText } from './useEntryText';

interface BulkLineRowProps {
  line: BulkLine;
  /** Undefined until the entry has been sent. */
  outcome: EntryOutcome | undefined;
}

export function BulkLineRow({ line, outcome }: BulkLineRowProps) {
  const { t } = useTranslation(['intake', 'mail']);
  const { describeDetails } = useErrorText();
  const { getTitle } = useEntryText();
  const { entry, registration, reviewReason, unitName } = line;
  const obstacle = outcome?.error
    ? describeDetails(outcome.error)
    : reviewReason && t(`bulk.review.${reviewReason}`);
  const facts = [
    outcome?.reference,
    unitName,
    registration.priority === 'urgent' && t('mail:priority.urgent'),
    registration.confidentiality === 'restricted' &&
      t('mail:confidentiality.restricted'),
  ];
  const readyIcon = outcome ? 'check-circle' : 'arrow-right-circle-outline';
  return (
    <Row align="flex-start">
      <Icon
        name={obstacle ? 'alert-outline' : readyIcon}
        tone={obstacle ? 'warning' : 'success'}
      />
      <Stack fill gap="xxs">
        <Text variant="label" numberOfLines={2}>
          {getTitle(entry)}
        </Text>
        <Text
          variant="bodySmall"
          color="secondary"
          tone={obstacle ? 'warning' : undefined}
        >
          {obstacle ?? facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}
