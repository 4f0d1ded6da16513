import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isErrorCode,
  toErrorDetails,
  type ErrorDetails,
  type ErrorParams,
} from '../../domain/common/DomainError';

type Translate = (key: string, options: object) => string;

export function useErrorText() {
  const { t } = useTranslation();
  return useMemo(() => {
    // The key is computed. A test checks that every error code has a text.
    const translate = t as Translate;

    /** Reads a string that is not an error code, such as zod's own message, as invalid input. */
    const describeCode = (code: string, params: ErrorParams = {}) => {
      const errorCode = isErrorCode(code) ? code : 'common.invalidInput';
      return translate(errorCode.replace('.', ':errors.'), {
        replace: params,
        count: params.count,
      });
    };
    const describeDetails = ({ code, params }: ErrorDetails) =>
      describeCode(code, params);
    const describeError = (error: unknown) =>
      describeDetails(toErrorDetails(error));

    return { describeCode, describeDetails, describeError };
  }, [t]);
}
