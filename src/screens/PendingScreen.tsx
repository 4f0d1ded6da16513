import { DomainError } from '../../domain/common/DomainError';
import { ErrorState, Screen, SkeletonList } from '../components/ui';
import { useAppNavigation } from '../hooks/useAppNavigation';

interface PendingScreenProps {
  title: string;
  /** A null `data` means that the document doesn't exist. */
  source: { data?: unknown; error: unknown; retry(): void };
}

/** Stands in for a stacked screen whose data is loading, missing or failed to load. */
export function PendingScreen({ title, source }: PendingScreenProps) {
  const navigation = useAppNavigation();
  const error =
    source.data === null ? new DomainError('common.notFound') : source.error;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {error ? (
        <ErrorState error={error} onRetry={source.retry} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
