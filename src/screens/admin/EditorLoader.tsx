import { Fragment, useState, type ReactNode } from 'react';
import type { LiveResult } from '../../hooks/useLiveSource';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { PendingScreen } from '../PendingScreen';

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
  const [reloadCount, setReloadCount] = useState(0);
  const stored = useRetainedValue(source.data);
  if (!stored && (source.isLoading || source.error || source.data === null)) {
    return <PendingScreen title={title} source={source} />;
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
