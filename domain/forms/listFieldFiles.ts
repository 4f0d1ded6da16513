import { toFileKeys } from './FormInput';

/** The members of `files` that an attachment field's `value` names, in the value's order. */
export function listFieldFiles<File extends { fileKey: string }>(
  value: unknown,
  files: File[],
): File[] {
  return toFileKeys(value).flatMap(fileKey =>
    files.filter(file => file.fileKey === fileKey),
  );
}
