import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../components/ui';
import type { ScanPages } from './useScanPages';

interface RecoveredScanProps {
  scan: ScanPages;
  onDiscard(): void;
}

/** Asks first, because the stored pages may belong to another letter. */
export function RecoveredScan({ scan, onDiscard }: RecoveredScanProps) {
  const { t } = useTranslation('scan');
  return (
    <EmptyState
      icon="file-restore-outline"
      title={t('recovered.title')}
      message={t('recovered.message', { count: scan.pages.length })}
    >
      <Button label={t('recovered.keep')} onPress={scan.keepRecoveredPages} />
      <Button
        variant="outline"
        label={t('recovered.discard')}
        onPress={onDiscard}
      />
      {scan.failure && (
        <Notice tone="danger" message={t(`failures.${scan.failure}`)} />
      )}
    </EmptyState>
  );
}
