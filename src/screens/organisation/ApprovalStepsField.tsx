import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  APPROVAL_STEP_KINDS,
  createApprovalStep,
  MAX_APPROVAL_STEP_COUNT,
  type ApprovalStep,
} from '../../../domain/approvals/ApprovalStep';
import {
  Button,
  IconButton,
  Row,
  SelectField,
  Stack,
  Text,
} from '../../components/ui';
import { UnitField } from './UnitPicker';

interface ApprovalStepsFieldProps {
  value: ApprovalStep[];
  onChange(steps: ApprovalStep[]): void;
  /** Says who approves while there is no step. */
  emptyMessage: string;
  /** Marks the steps that lack their unit. */
  showsErrors: boolean;
  /** Further fields of a step. */
  renderExtraFields?(
    step: ApprovalStep,
    onChange: (step: ApprovalStep) => void,
  ): ReactNode;
}

/** Edits an ordered list of approval steps. */
export function ApprovalStepsField({
  value: steps,
  onChange,
  emptyMessage,
  showsErrors,
  renderExtraFields,
}: ApprovalStepsFieldProps) {
  const { t } = useTranslation(['admin', 'approvals', 'common']);
  const kindOptions = APPROVAL_STEP_KINDS.map(value => ({
    value,
    label: t(`approvals:stepKinds.${value}`),
  }));

  function renderStep(step: ApprovalStep, index: number) {
    const label = t('steps.step', { stepNumber: index + 1 });
    const changeStep = (changed: ApprovalStep) =>
      onChange(
        steps.map((other, otherIndex) =>
          otherIndex === index ? changed : other,
        ),
      );
    return (
      <Stack key={index} gap="sm">
        <Row align="flex-end">
          <Stack fill>
            <SelectField
              label={label}
              options={kindOptions}
              value={step.kind}
              onChange={kind => changeStep({ ...step, kind, unitId: null })}
            />
          </Stack>
          <IconButton
            icon="delete-outline"
            label={t('editor.remove', { name: label })}
            onPress={() =>
              onChange(steps.filter((_, otherIndex) => otherIndex !== index))
            }
          />
        </Row>
        {step.kind === 'unitManager' && (
          <UnitField
            alwaysVisible
            label={t('steps.unit', { stepNumber: index + 1 })}
            value={step.unitId}
            onChange={unitId => changeStep({ ...step, unitId })}
            error={
              showsErrors && !step.unitId
                ? t('common:errors.required')
                : undefined
            }
          />
        )}
        {renderExtraFields?.(step, changeStep)}
      </Stack>
    );
  }

  return (
    <Stack>
      {steps.length === 0 && (
        <Text variant="bodySmall" color="secondary">
          {emptyMessage}
        </Text>
      )}
      {steps.map(renderStep)}
      {steps.length < MAX_APPROVAL_STEP_COUNT && (
        <Button
          variant="outline"
          icon="plus"
          label={t('steps.add')}
          onPress={() =>
            onChange([
              ...steps,
              createApprovalStep(
                steps.length === 0 ? 'manager' : 'nextManager',
              ),
            ])
          }
        />
      )}
    </Stack>
  );
}
