import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { Issue } from '../../../domain/forms/IssueCollector';
import { useErrorText } from '../../i18n/useErrorText';

/** Adapts a domain validator to react-hook-form. The messages are translated, because their codes have parameters. */
export function useIssueResolver<Values extends FieldValues>(
  listIssues: (values: Values) => Issue[],
): Resolver<Values> {
  const { describeDetails } = useErrorText();
  return (values, _context, options) => {
    const errorEntries = listIssues(values).map(issue => [
      issue.path,
      { type: issue.code, message: describeDetails(issue) },
    ]);
    return errorEntries.length > 0
      ? {
          values: {},
          errors: toNestErrors(Object.fromEntries(errorEntries), options),
        }
      : { values, errors: {} };
  };
}
