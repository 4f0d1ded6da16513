import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Notice, Screen } from '../../components/ui';
import { MAX_SCAN_PAGE_COUNT } from '../../usecases/scan/scanLimits';
import { AttachControls } from './AttachControls';
import { PageActions } from './PageActions';
import { PageThumbnails } from './PageThumbnails';
import { ScanLayout } from './ScanLayout';
import { ShutterButton } from './ShutterButton';
import { useCameraPreview } from './useCameraPreview';
import type { ScanPages } from './useScanPages';
import { Viewfinder } from './Viewfinder';

interface ScanScreenProps {
  scan: ScanPages;
  maxFileCount: number;
  onClose(): void;
}

/** With no selection, the camera adds a page at the end. */
interface Selection {
  pageId: string;
  mode: 'review' | 'retake';
}

export function ScanScreen({ scan, maxFileCount, onClose }: ScanScreenProps) {
  const { t } = useTranslation('scan');
  const { pages, failure } = scan;
  const [selection, setSelection] = useState<Selection | null>(null);
  // A retaken or deleted page is no longer found, which ends its selection.
  const selectedPage = pages.find(page => page.id === selection?.pageId);
  const mode = selectedPage && selection ? selection.mode : 'add';
  const pageIndex = selectedPage ? pages.indexOf(selectedPage) : pages.length;
  const isFull = pageIndex >= MAX_SCAN_PAGE_COUNT;
  const preview = useCameraPreview(mode !== 'review');

  function capturePage() {
    if (preview.cameraRef.current) {
      scan.capturePageAt(pageIndex, preview.cameraRef.current);
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t(`modes.${mode}`, {
        number: pageIndex + 1,
        total: pages.length,
      })}
      onBack={mode === 'add' ? onClose : () => setSelection(null)}
      scroll={false}
      actions={
        preview.hasTorch &&
        mode !== 'review' && (
          <IconButton
            icon={preview.isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t(preview.isTorchOn ? 'turnTorchOff' : 'turnTorchOn')}
            onPress={preview.toggleTorch}
          />
        )
      }
    >
      <ScanLayout
        viewfinder={
          <Viewfinder
            preview={preview}
            reviewedPage={mode === 'review' ? selectedPage : undefined}
          />
        }
      >
        <PageThumbnails
          pages={pages}
          selectedPage={selectedPage}
          onSelect={page => setSelection({ pageId: page.id, mode: 'review' })}
          onAdd={() => setSelection(null)}
        />
        {failure && <Notice tone="danger" message={t(`failures.${failure}`)} />}
        {isFull && (
          <Notice message={t('pageLimit', { limit: MAX_SCAN_PAGE_COUNT })} />
        )}
        {mode === 'review' && selection ? (
          <PageActions
            scan={scan}
            pageIndex={pageIndex}
            onRetake={() => setSelection({ ...selection, mode: 'retake' })}
          />
        ) : (
          <ShutterButton
            busy={scan.operation === 'capture'}
            disabled={
              preview.status !== 'ready' || scan.operation !== null || isFull
            }
            onPress={capturePage}
          />
        )}
        <AttachControls scan={scan} maxFileCount={maxFileCount} />
      </ScanLayout>
    </Screen>
  );
}
