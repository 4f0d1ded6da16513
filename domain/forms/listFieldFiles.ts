import { toFileKeys } from './FormInput';
import type { FormAttachment } from './FormRequest';

/** The members of `files` that an attachment field's `value` names, in the value's order. */
export function listFieldFiles(value: unknown, files: FormAttachment[]): FormAttachment[] {
  return toFileKeys(value).flatMap(fileKey => files.filter(file => file.fileKey === fileKey));
}
