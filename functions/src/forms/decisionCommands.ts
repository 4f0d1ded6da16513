import type { WriteBatch } from 'firebase-admin/firestore';
import {
  decideFormContract,
  withdrawFormContract,
} from '../../../domain/forms/contracts';
import {
  applyDecision,
  applyWithdrawal,
} from '../../../domain/forms/formMoves';
import { MAIL_ROLES, ROLES } from '../../../domain/organisation/User';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import { stageDecisionJob } from './decisionJob';
import { loadSubmittedForm, prefetchForm, stageFormChange } from './formStore';

export const decideForm = defineCallable(
  decideFormContract,
  { roles: MAIL_ROLES, prefetch: prefetchForm },
  (callContext, input) =>
    runCommand(callContext, input.commandId, async context => {
      const form = await loadSubmittedForm(context, input.formId);
      const decided = applyDecision(context, form, input);
      return {
        stage(batch: WriteBatch) {
          if (decided.status !== 'submitted') {
            stageDecisionJob(context, batch, form.id);
          }
          return stageFormChange(context, batch, form, decided);
        },
      };
    }),
);

export const withdrawForm = defineCallable(
  withdrawFormContract,
  { roles: ROLES, prefetch: prefetchForm },
  (callContext, { commandId, formId }) =>
    runCommand(callContext, commandId, async context => {
      const form = await loadSubmittedForm(context, formId);
      const withdrawn = applyWithdrawal(context, form);
      return {
        stage: (batch: WriteBatch) =>
          stageFormChange(context, batch, form, withdrawn),
      };
    }),
);
