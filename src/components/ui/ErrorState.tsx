import { useTranslation } from 'react-i18next';
import {
  ERROR_KINDS,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import { useErrorText } from '../../i18n/useErrorText';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  /** Not offered after a refusal of access, which a retry would meet again. */
  onRetry?: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isDenied = ERROR_KINDS[toErrorDetails(error).code] === 'denied';
  return (
    <EmptyState
      icon={isDenied ? 'lock-outline' : 'alert-circle-outline'}
      tone={isDenied ? 'neutral' : 'danger'}
      title={title ?? t('state.loadFailed')}
      message={describeError(error)}
      action={
        onRetry && !isDenied
          ? { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }
          : undefined
      }
    />
  );
}
