import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Overlay, Screen, Spinner, useConfirm } from '../../components/ui';
import { ConfirmOutlet } from '../../components/ui/ConfirmProvider';
import type { LocalFile } from '../../services/LocalFile';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { CameraUnavailable } from './CameraUnavailable';
import { RecoveredScan } from './RecoveredScan';
import { ScanScreen } from './ScanScreen';
import { useCameraPermission } from './useCameraPermission';
import { useScanPages } from './useScanPages';

interface ScanModalProps {
  /** How many more files the item accepts. More pages than this are always joined into a PDF. */
  maxFileCount: number;
  /** Receives temporary files: the scan, or files picked instead of it. Unmount the modal then. */
  onDone(files: LocalFile[]): void;
  onClose(): void;
}

/** The full-screen scanner. It is open while it is mounted. */
export function ScanModal({ maxFileCount, onDone, onClose }: ScanModalProps) {
  const { t } = useTranslation('scan');
  const confirm = useConfirm();
  const permission = useCameraPermission();
  const scan = useScanPages(onDone);

  async function discardPages() {
    const isConfirmed = await confirm({
      title: t('discard.title', { count: scan.pages.length }),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
    return isConfirmed && scan.updatePages([]);
  }

  async function requestClose() {
    if (scan.operation === 'capture' || scan.operation === 'export') {
      return;
    }
    if (scan.pages.length === 0 || scan.isRecovered || (await discardPages())) {
      onClose();
    }
  }

  function renderPrompt() {
    if (permission === null || scan.operation === 'load') {
      return <Spinner size="large" />;
    }
    if (permission !== 'granted') {
      return <CameraUnavailable reason={permission} onFilesPicked={onDone} />;
    }
    return scan.isRecovered ? (
      <RecoveredScan scan={scan} onDiscard={discardPages} />
    ) : null;
  }

  const prompt = renderPrompt();
  return (
    <Overlay visible title={t('title')} onClose={requestClose}>
      <ThemeProvider mode="dark">
        <StatusBar barStyle="light-content" />
        {prompt ? (
          <Screen title={t('title')} onBack={requestClose}>
            {prompt}
          </Screen>
        ) : (
          <ScanScreen
            scan={scan}
            maxFileCount={maxFileCount}
            onClose={requestClose}
          />
        )}
        <ConfirmOutlet />
      </ThemeProvider>
    </Overlay>
  );
}
