import { DomainError } from '../../../domain/common/DomainError';
import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface PendingScreenProps {
  title: string;
  document: { isLoading: boolean; error: unknown; retry(): void };
}

/** Stands in for a stacked screen whose document is loading, missing or failed to load. */
export function PendingScreen({
  title,
  document: { isLoading, error, retry },
}: PendingScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <ErrorState
          error={error ?? new DomainError('common.notFound')}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
