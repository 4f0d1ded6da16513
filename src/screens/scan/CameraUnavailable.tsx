import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../components/ui';
import { useAdapters } from '../../services/AdaptersContext';
import type { LocalFile } from '../../services/LocalFile';

interface CameraUnavailableProps {
  reason: 'denied' | 'unavailable';
  onFilesPicked(files: LocalFile[]): void;
}

export function CameraUnavailable({
  reason,
  onFilesPicked,
}: CameraUnavailableProps) {
  const { t } = useTranslation('scan');
  const { camera, filePicker } = useAdapters();
  const [hasPickFailed, setHasPickFailed] = useState(false);

  async function pickFiles() {
    setHasPickFailed(false);
    try {
      const files = await filePicker.pickFiles({
        category: 'attachment',
        allowMultiple: true,
      });
      if (files.length > 0) {
        onFilesPicked(files);
      }
    } catch {
      setHasPickFailed(true);
    }
  }

  return (
    <EmptyState
      icon="camera-off-outline"
      tone="warning"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
    >
      {reason === 'denied' && (
        <Button
          icon="cog-outline"
          label={t('openSettings')}
          onPress={camera.openSettings}
        />
      )}
      <Button
        variant="outline"
        icon="file-outline"
        label={t('chooseFile')}
        onPress={pickFiles}
      />
      {hasPickFailed && <Notice tone="danger" message={t('failures.pick')} />}
    </EmptyState>
  );
}
