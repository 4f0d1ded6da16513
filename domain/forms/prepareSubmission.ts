import {
  selectApplicableSteps,
  type ApprovalStep,
} from '../approvals/ApprovalStep';
import { startApproval } from '../approvals/resolveApprovers';
import { DomainError } from '../common/DomainError';
import type { Language } from '../common/Preferences';
import type { Site } from '../organisation/Site';
import type { Unit } from '../organisation/Unit';
import { fitInput } from './FormInput';
import { getApprovalFields, type FormMoveContext } from './formMoves';
import type { FormContent, FormDraft, SubmittedForm } from './FormRequest';
import type { FormTemplate } from './FormTemplate';
import { toMinorUnits } from './money';
import { validateForm } from './validateForm';

interface Submission {
  draft: FormDraft;
  template: FormTemplate;
  language: Language;
  unit: Unit;
  site: Site;
}

/** An amount in another currency than the thresholds can't be compared with them, so it takes every step. */
function selectFormSteps(
  template: FormTemplate,
  { purchase, values }: FormContent,
  currency: string,
): ApprovalStep[] {
  const fieldAmount =
    template.amountFieldKey && values[template.amountFieldKey];
  const fieldAmountMinor =
    typeof fieldAmount === 'number'
      ? toMinorUnits(fieldAmount, currency)
      : null;
  const amountMinor = purchase?.totalMinor ?? fieldAmountMinor;
  return selectApplicableSteps(
    template.steps,
    template.approverRole,
    currency === template.currency ? amountMinor : Infinity,
  );
}

/** Validates a draft and names its approvers. Throws the first issue, with its path as `field`. */
export async function prepareSubmission(
  { caller, directory, now }: FormMoveContext,
  { draft, template, language, unit, site }: Submission,
): Promise<Omit<SubmittedForm, 'reference' | 'files'>> {
  const {
    content,
    issues: [issue],
  } = validateForm(template, fitInput(template, draft), { language, site });
  if (issue) {
    throw new DomainError(issue.code, { ...issue.params, field: issue.path });
  }
  const location = { unitId: unit.id, siteId: site.id };
  const steps = selectFormSteps(template, content, site.currency);
  const approval = await startApproval(
    { directory, ...location },
    caller,
    steps,
    now,
  );
  return {
    id: draft.id,
    status: 'submitted',
    templateId: template.id,
    templateName: template.name,
    kind: template.kind,
    template,
    requesterId: caller.id,
    requesterName: caller.displayName,
    unitName: unit.name,
    ...location,
    ...content,
    ...getApprovalFields(approval),
    fulfillingUnitId: null,
    leaveEndDate: content.leave?.endDate ?? null,
    submittedAt: now,
    updatedAt: now,
    decidedBy: null,
    decisionComment: null,
    decidedAt: null,
    withdrawnAt: null,
  };
}
