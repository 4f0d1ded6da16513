import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
} from 'react';
import type { CameraPreviewProps } from '../../../src/services/Camera';
import { writeTemporaryFile } from './blobStorage';
import { closeCameraStream, openCameraStream } from './cameraStream';
import { renderJpeg } from './renderJpeg';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

export function BrowserCameraPreview({
  ref,
  isActive,
  onReady,
  onError,
}: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const pendingStream = openCameraStream().then(
      stream => {
        video.srcObject = stream;
        return stream;
      },
      error => reportError(error),
    );
    return () => {
      pendingStream.then(stream => stream && closeCameraStream(stream));
    };
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!videoRef.current) {
        throw new Error('The camera preview is not mounted.');
      }
      const { blob } = await renderJpeg(
        await createImageBitmap(videoRef.current),
        { scale: 1, rotation: 0, quality: 95 },
      );
      return writeTemporaryFile(blob, 'photo.jpg');
    },
  }));

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch: false })}
    />
  );
}
