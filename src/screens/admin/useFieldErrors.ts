import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toErrorDetails } from '../../../domain/common/DomainError';

/** Shows a refusal beside the field that it names, if its text needs no parameters. Returns any other error. */
export function useFieldErrors<Values extends FieldValues>(
  {
    getValues,
    setError,
  }: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: Error | null,
): Error | null {
  const {
    code,
    params: { field, ...textParams },
  } = toErrorDetails(error);
  const isFieldError =
    typeof field === 'string' &&
    field in getValues() &&
    Object.keys(textParams).length === 0;
  const fieldName = isFieldError ? (field as FieldPath<Values>) : null;
  useEffect(() => {
    if (fieldName) {
      setError(fieldName, { message: code }, { shouldFocus: true });
    }
  }, [error, code, fieldName, setError]);
  return fieldName ? null : error;
}
