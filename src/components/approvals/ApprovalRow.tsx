import { useTranslation } from 'react-i18next';
import type { DecisionOutcome } from '../../../domain/approvals/Approval';
import type { PendingApproval } from '../../../domain/approvals/PendingApproval';
import { useFormatters } from '../../i18n/useFormatters';
import { ReferenceLine } from '../mail/ReferenceLine';
import { Button, Chip, Row, RowCard, Text, type IconName } from '../ui';

const SUBJECT_ICONS: Record<PendingApproval['subjectType'], IconName> = {
  letter: 'tray-arrow-up',
  signOff: 'stamper',
  form: 'clipboard-text-outline',
};

interface ApprovalRowProps {
  approval: PendingApproval;
  /** True when the user decides it as a deputy. */
  isDelegated: boolean;
  /** True when the user made the request, and so can't decide it. */
  isOwnRequest: boolean;
  active: boolean;
  disabled: boolean;
  onPress: () => void;
  onDecide: (outcome: DecisionOutcome) => void;
}

export function ApprovalRow({
  approval,
  isDelegated,
  isOwnRequest,
  active,
  disabled,
  onPress,
  onDecide,
}: ApprovalRowProps) {
  const { t } = useTranslation(['approvals', 'mail']);
  const { formatDate } = useFormatters();
  const { reference, subjectType, stepNumber, stepCount } = approval;
  const subjectLabel = t(`subjectTypes.${subjectType}`);
  const getButtonProps = (outcome: DecisionOutcome) => ({
    label: t(`decision.${outcome}.label`),
    accessibilityLabel: `${t(`decision.${outcome}.label`)} ${reference}`,
    disabled,
    onPress: () => onDecide(outcome),
  });
  const buttons = (
    <Row gap="xs">
      <Button
        grow
        variant="dangerText"
        icon="close"
        {...getButtonProps('rejected')}
      />
      <Button
        grow
        variant="text"
        icon="check"
        {...getButtonProps('approved')}
      />
    </Row>
  );
  return (
    <RowCard
      tone="review"
      active={active}
      onPress={onPress}
      footer={!isOwnRequest && buttons}
    >
      <ReferenceLine
        reference={reference}
        icon={SUBJECT_ICONS[subjectType]}
        iconLabel={subjectLabel}
        isUrgent={approval.isUrgent}
        isRestricted={approval.isRestricted}
      />
      <Text variant="bodyStrong" numberOfLines={2}>
        {approval.title ?? t('mail:restricted.title')}
      </Text>
      <Text
        variant="bodySmall"
        color="secondary"
      >{`${approval.requesterName} · ${formatDate(approval.requestedAt)}`}</Text>
      <Row wrap gap="xs">
        <Chip tone="review" label={subjectLabel} />
        {stepCount > 1 && (
          <Chip label={t('row.step', { stepNumber, stepCount })} />
        )}
        {isOwnRequest && <Chip label={t('row.ownRequest')} />}
        {isDelegated && !isOwnRequest && (
          <Chip
            tone="info"
            icon="account-switch-outline"
            label={t('row.delegated', { name: approval.approverName })}
          />
        )}
      </Row>
    </RowCard>
  );
}
