import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, SwitchRow } from '../../components/ui';
import type { ScanPages } from './useScanPages';

interface AttachControlsProps {
  scan: ScanPages;
  maxFileCount: number;
}

export function AttachControls({ scan, maxFileCount }: AttachControlsProps) {
  const { t } = useTranslation('scan');
  const [prefersPdf, setPrefersPdf] = useState(true);
  const pageCount = scan.pages.length;
  const requiresPdf = pageCount > maxFileCount;
  const joinsPages = prefersPdf || requiresPdf;
  const isExporting = scan.operation === 'export';
  return (
    <>
      <SwitchRow
        label={t('joinPages')}
        value={joinsPages}
        disabled={requiresPdf || isExporting}
        onChange={setPrefersPdf}
      />
      {isExporting && (
        <ProgressBar progress={scan.exportProgress} label={t('preparing')} />
      )}
      <Button
        icon="check"
        label={
          pageCount > 0 ? t('attachPages', { count: pageCount }) : t('attach')
        }
        busy={isExporting}
        disabled={pageCount === 0 || scan.operation !== null}
        onPress={() =>
          scan.exportPages(joinsPages && pageCount > 1 ? 'pdf' : 'jpeg')
        }
      />
    </>
  );
}
