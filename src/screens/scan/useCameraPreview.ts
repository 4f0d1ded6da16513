import { useEffect, useRef, useState } from 'react';
import type { CameraHandle, CameraPreviewProps } from '../../services/Camera';
import { useIsForeground } from './useIsForeground';

export type CameraPreviewState = ReturnType<typeof useCameraPreview>;

/** Runs the camera while `isVisible` is true and the app is in the foreground. */
export function useCameraPreview(isVisible: boolean) {
  const cameraRef = useRef<CameraHandle>(null);
  const isActive = useIsForeground() && isVisible;
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (!isActive) {
      setStatus('starting');
    }
  }, [isActive]);

  const previewProps: CameraPreviewProps = {
    ref: cameraRef,
    isActive,
    isTorchOn: isTorchOn && status === 'ready',
    onReady(capabilities) {
      setHasTorch(capabilities.hasTorch);
      setStatus('ready');
    },
    onError: () => setStatus('failed'),
  };

  return {
    cameraRef,
    previewProps,
    status,
    hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setStatus('starting'),
  };
}
