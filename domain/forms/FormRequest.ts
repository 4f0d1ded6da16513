import type { Approval } from '../approvals/Approval';
import type { CalendarDate } from '../common/calendar';
import { defineCollection } from '../common/collection';
import { ATTACHMENTS, type Attachment } from '../files/Attachment';
import type { DateRange, FormInput } from './FormInput';
import type { FormKind, FormTemplate } from './FormTemplate';
import type { Leave } from './leave';
import type { Purchase } from './purchase';

/** An attachment field's value is its `fileKey`s. Null is an optional field left blank. */
export type FieldValue = string | number | DateRange | string[] | null;

/** What validation makes of a FormInput. */
export interface FormContent {
  values: Record<string, FieldValue>;
  leave: Leave | null;
  purchase: Purchase | null;
}

export interface FormAttachment extends Attachment {
  /** A uuid made by the device, so that a draft can name a file before it is uploaded. */
  fileKey: string;
}

interface FormIdentity {
  id: string;
  templateId: string;
  templateName: string;
  kind: FormKind;
  requesterId: string;
  unitId: string;
  /** A copy of the form's attachments. Only the server changes it, in a draft too. */
  files: FormAttachment[];
  updatedAt: number;
}

/** Written by its requester. firestore.rules lists the same fields. */
export interface FormDraft extends FormIdentity, FormInput {
  status: 'draft';
}

/** Written by the server only. */
export interface SubmittedForm extends FormIdentity, FormContent {
  status: 'submitted' | 'approved' | 'rejected' | 'withdrawn';
  reference: string;
  /** The template as it was at submission. */
  template: FormTemplate;
  requesterName: string;
  unitName: string;
  siteId: string;
  approval: Approval;
  /** The key of the pending step, while the status is `submitted`. */
  approverKey: string | null;
  /** The key of every step, and the id of everyone who decided one. */
  approverKeys: string[];
  /** Null until the form is approved. */
  fulfillingUnitId: string | null;
  /** Set while a leave is submitted or approved, for queries. */
  leaveEndDate: CalendarDate | null;
  submittedAt: number;
  decidedBy: string | null;
  decisionComment: string | null;
  decidedAt: number | null;
  withdrawnAt: number | null;
}

export type FormRequest = FormDraft | SubmittedForm;
export type FormStatus = FormRequest['status'];

export const FORM_REQUESTS = defineCollection<FormRequest>('formRequests');
/** The same collection, for queries on fields that no draft has. */
export const SUBMITTED_FORMS = defineCollection<SubmittedForm>(
  FORM_REQUESTS.name,
);
export const FORM_ATTACHMENTS = defineCollection<FormAttachment>(
  ATTACHMENTS.name,
);
