import { decideFormContract } from '../../../domain/forms/contracts';
import type { DecideApproval } from './DecideApproval';

export const decideFormApproval: DecideApproval = async (
  { api },
  { approval, ...decision },
) => {
  await api.call(decideFormContract, {
    ...decision,
    formId: approval.id,
    stepNumber: approval.stepNumber,
  });
  return null;
};
