import type { Endpoint } from '../runtime/Endpoint';
import { decideForm, withdrawForm } from './decisionCommands';
import { decisionJob } from './decisionJob';
import { attachFormFiles, deleteFormDraft } from './draftCommands';
import { exportForms } from './exportForms';
import { getLeaveContext } from './getLeaveContext';
import { saveFormTemplate } from './saveFormTemplate';
import { submitForm } from './submitForm';

export const formsEndpoints: Endpoint[] = [
  saveFormTemplate,
  attachFormFiles,
  deleteFormDraft,
  submitForm,
  decideForm,
  withdrawForm,
  decisionJob,
  getLeaveContext,
  exportForms,
];
