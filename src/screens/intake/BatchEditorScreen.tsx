import { useTranslation } from 'react-i18next';
import { SCAN_BATCHES } from '../../../domain/intake/ScanBatch';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { PendingScreen } from '../PendingScreen';
import { BatchEditor } from './batch/BatchEditor';

export function BatchEditorScreen({ route }: ScreenProps<'BatchEditor'>) {
  const { t } = useTranslation('intake');
  const document = useLiveDocument(SCAN_BATCHES, route.params.batchId);
  return document.data ? (
    <BatchEditor batch={document.data} />
  ) : (
    <PendingScreen title={t('batch.title')} source={document} />
  );
}
