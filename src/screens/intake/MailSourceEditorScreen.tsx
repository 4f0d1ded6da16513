import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAIL_SOURCES,
  type MailSource,
} from '../../../domain/intake/MailSource';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { PendingScreen } from '../PendingScreen';
import { SourceEditor } from './sources/SourceEditor';

export function MailSourceEditorScreen({
  route,
}: ScreenProps<'MailSourceEditor'>) {
  const { t } = useTranslation('intake');
  const sourceId = route.params?.sourceId ?? null;
  // Read once: the editor must outlive the document when it removes it.
  const [source, setSource] = useState<MailSource | null>(null);
  const document = useLiveDocument(MAIL_SOURCES, source ? null : sourceId);
  if (document.data && !source) {
    setSource(document.data);
  }
  return sourceId && !source ? (
    <PendingScreen title={t('sources.title')} source={document} />
  ) : (
    <SourceEditor source={source} />
  );
}
