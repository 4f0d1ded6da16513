import { z } from 'zod';
import { idSchema } from '../common/schemas';

export const MAX_APPROVAL_STEP_COUNT = 8;

export const APPROVAL_STEP_KINDS = [
  'manager',
  'nextManager',
  'unitManager',
  'admin',
] as const;
type ApprovalStepKind = (typeof APPROVAL_STEP_KINDS)[number];

const approvalStepSchema = z
  .object({
    kind: z.enum(APPROVAL_STEP_KINDS),
    /** The unit of a `unitManager` step. */
    unitId: idSchema.nullable().default(null),
    /** In minor currency units. If set, the step applies only to a larger amount. */
    aboveAmountMinor: z.int().nonnegative().nullable().default(null),
  })
  .refine(step => step.kind !== 'unitManager' || step.unitId !== null, {
    path: ['unitId'],
    error: 'common.required',
  });

export const approvalStepsSchema = z
  .array(approvalStepSchema)
  .max(MAX_APPROVAL_STEP_COUNT);

export type ApprovalStep = z.output<typeof approvalStepSchema>;

export function createApprovalStep(kind: ApprovalStepKind): ApprovalStep {
  return { kind, unitId: null, aboveAmountMinor: null };
}

/** The steps that apply to `amountMinor`. Never empty, so no request is approved by default. */
export function selectApplicableSteps(
  steps: ApprovalStep[],
  defaultKind: ApprovalStepKind,
  amountMinor: number | null,
): ApprovalStep[] {
  const applicableSteps = steps.filter(
    step =>
      step.aboveAmountMinor === null ||
      (amountMinor ?? 0) > step.aboveAmountMinor,
  );
  return applicableSteps.length > 0
    ? applicableSteps
    : [createApprovalStep(defaultKind)];
}
