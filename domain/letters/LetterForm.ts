import type { z } from 'zod';
import type { Language } from '../common/Preferences';
import { idSchema } from '../common/schemas';
import type { MailItem } from '../mail/MailItem';
import { letterContentSchema, MAX_SUBJECT_LENGTH } from '../mail/schemas';
import {
  fillMergeFields,
  hasMergeField,
  type MergeValues,
} from './mergeFields';

const REPLY_PREFIX = 'Re: ';
const REPLY_PREFIX_PATTERN = /^re\s*:/i;

/** The composer's input, after `mergeLetterForm`. */
export const letterFormSchema = letterContentSchema
  .safeExtend({ ownerUnitId: idSchema })
  .refine(({ subject }) => !hasMergeField(subject), {
    path: ['subject'],
    error: 'letters.unfilledMergeField',
  })
  .refine(({ body }) => !hasMergeField(body), {
    path: ['body'],
    error: 'letters.unfilledMergeField',
  });

export type LetterForm = z.output<typeof letterFormSchema>;

export function mergeLetterForm(
  form: LetterForm,
  values: MergeValues,
): LetterForm {
  return {
    ...form,
    subject: fillMergeFields(form.subject, values),
    body: fillMergeFields(form.body, values),
  };
}

export function createEmptyLetterForm(
  ownerUnitId: string,
  language: Language,
): LetterForm {
  return {
    ownerUnitId,
    language,
    channel: 'paper',
    subject: '',
    body: '',
    correspondentName: '',
    correspondentOrg: null,
    correspondentEmail: null,
    correspondentAddress: null,
    correspondentFax: null,
    externalRef: null,
    priority: 'normal',
    confidentiality: 'normal',
    isInterim: false,
  };
}

export function createRevisionForm(
  item: MailItem,
  defaultLanguage: Language,
): LetterForm {
  return {
    ownerUnitId: item.ownerUnitId,
    language: item.letter?.language ?? defaultLanguage,
    channel: item.channel,
    subject: item.subject,
    body: item.body ?? '',
    correspondentName: item.correspondentName,
    correspondentOrg: item.correspondentOrg,
    correspondentEmail: item.correspondentEmail,
    correspondentAddress: item.correspondentAddress,
    correspondentFax: item.correspondentFax,
    externalRef: item.externalRef,
    priority: item.priority,
    confidentiality: item.confidentiality,
    isInterim: item.letter?.isInterim ?? false,
  };
}

export function createReplyForm(
  original: MailItem,
  language: Language,
): LetterForm {
  const needsPrefix =
    !REPLY_PREFIX_PATTERN.test(original.subject) &&
    REPLY_PREFIX.length + original.subject.length <= MAX_SUBJECT_LENGTH;
  return {
    ...createRevisionForm(original, language),
    subject: needsPrefix ? REPLY_PREFIX + original.subject : original.subject,
    body: '',
    correspondentName:
      original.correspondentName || (original.sendingUnitName ?? ''),
  };
}
