import { Fragment, useState, type ReactNode } from 'react';
import { DomainError } from '../../../domain/common/DomainError';
import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LiveResult } from '../../hooks/useLiveSource';

export interface EditorProps<Document> {
  /** Null when the editor adds a document. */
  stored: Document | null;
  /** Opens the editor again with the stored values. */
  onReload(): void;
}

interface EditorLoaderProps<Document> {
  title: string;
  /** A disabled source opens an empty editor. */
  source: LiveResult<Document | null>;
  renderEditor(props: EditorProps<Document>): ReactNode;
}

export function EditorLoader<Document>({
  title,
  source,
  renderEditor,
}: EditorLoaderProps<Document>) {
  const navigation = useAppNavigation();
  const [reloadCount, setReloadCount] = useState(0);
  // Keeps the editor, and its input, when the listener later fails.
  const [stored, setStored] = useState<Document | null>(null);
  if (source.data && source.data !== stored) {
    setStored(source.data);
  }
  const error =
    source.data === null ? new DomainError('common.notFound') : source.error;
  if (!stored && (error || source.isLoading)) {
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
  return (
    <Fragment key={reloadCount}>
      {renderEditor({
        stored,
        onReload: () => setReloadCount(count => count + 1),
      })}
    </Fragment>
  );
}
