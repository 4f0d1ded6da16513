import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionOutcome } from '../../../../domain/approvals/Approval';
import { canDecideForm } from '../../../../domain/forms/access';
import { buildFormApprovalRow } from '../../../../domain/forms/formMoves';
import type { SubmittedForm } from '../../../../domain/forms/FormRequest';
import { FormHeading } from '../../../components/forms/FormHeading';
import { FormTrail } from '../../../components/forms/FormTrail';
import { PurchaseSection } from '../../../components/forms/PurchaseSection';
import {
  Button,
  Columns,
  IconButton,
  Row,
  Screen,
  Stack,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { decideFormApproval } from '../../../usecases/approvals/decideFormApproval';
import {
  RowDecisionSheet,
  type RowDecision,
} from '../../approvals/RowDecisionSheet';
import { DeputyOffer } from './DeputyOffer';
import { FormPdfButtons } from './FormPdfButtons';
import { LeaveContextSection } from './LeaveContextSection';
import { ValuesSection } from './ValuesSection';
import { WithdrawButton } from './WithdrawButton';

const DETAIL_COLUMN_WIDTH = 320;

interface FormDetailProps {
  form: SubmittedForm;
  /** False for a cached copy, which can't be decided or withdrawn. */
  isLive: boolean;
  notice: ReactNode;
  onBack?(): void;
}

export function FormDetail({ form, isLive, notice, onBack }: FormDetailProps) {
  const { t } = useTranslation(['forms', 'approvals']);
  const navigation = useAppNavigation();
  const { user } = useSession();
  const canDecide = canDecideForm(user, form, useNow());
  const isOwnForm = form.requesterId === user.id;
  const [decision, setDecision] = useState<RowDecision | null>(null);

  const copyAction = {
    icon: 'content-copy',
    label: t('detail.copy'),
    onPress: () =>
      navigation.dispatch(
        StackActions.push('FormEditor', { copyOfId: form.id }),
      ),
  } as const;

  function getDecisionProps(outcome: DecisionOutcome) {
    const approval = buildFormApprovalRow(form);
    return {
      label: t(`approvals:decision.${outcome}.label`),
      disabled: !isLive,
      onPress: () => setDecision(approval && { approval, outcome }),
    };
  }

  function renderFooter() {
    if (canDecide) {
      return (
        <Row wrap>
          <Button
            grow
            variant="dangerOutline"
            icon="close"
            {...getDecisionProps('rejected')}
          />
          <Button grow icon="check" {...getDecisionProps('approved')} />
        </Row>
      );
    }
    if (form.status === 'approved') {
      return <FormPdfButtons form={form} />;
    }
    return (
      isOwnForm &&
      (form.status === 'submitted' ? (
        <WithdrawButton form={form} disabled={!isLive} />
      ) : (
        <Button {...copyAction} />
      ))
    );
  }

  const hasCopyInHeader =
    isOwnForm && (form.status === 'submitted' || form.status === 'approved');
  return (
    <>
      <Screen
        compact
        title={form.reference}
        onBack={onBack}
        actions={hasCopyInHeader && <IconButton {...copyAction} />}
        footer={renderFooter()}
      >
        {notice}
        <FormHeading form={form} />
        {isOwnForm && form.status === 'approved' && form.leave && (
          <DeputyOffer period={form.leave} />
        )}
        <Columns minColumnWidth={DETAIL_COLUMN_WIDTH}>
          <Stack>
            {form.purchase && <PurchaseSection purchase={form.purchase} />}
            <ValuesSection form={form} />
          </Stack>
          <Stack>
            {canDecide && form.leave && <LeaveContextSection form={form} />}
            <FormTrail form={form} />
          </Stack>
        </Columns>
      </Screen>
      {decision && (
        <RowDecisionSheet
          {...decision}
          decide={decideFormApproval}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}
