import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraDevices,
  useCameraFormat,
  type FormatFilter,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../Camera';
import { importNativeFile } from './nativeFileSystem';

/** 4:3 is the ratio nearest to a sheet of paper, and 8 megapixels give A4 about 280 dpi. */
const FORMAT_FILTERS: FormatFilter[] = [
  { photoAspectRatio: 4 / 3 },
  { videoAspectRatio: 4 / 3 },
  { photoResolution: { width: 3264, height: 2448 } },
  { videoResolution: { width: 1440, height: 1080 } },
];

export function NativeCameraPreview({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const cameraRef = useRef<VisionCamera>(null);
  const [fallbackDevice] = useCameraDevices();
  const device = useCameraDevice('back') ?? fallbackDevice;
  const format = useCameraFormat(device, FORMAT_FILTERS);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('The camera preview is not mounted.');
      }
      const photo = await cameraRef.current.takePhoto();
      return importNativeFile(photo.path, 'photo.jpg');
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <VisionCamera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={isActive}
      photo
      resizeMode="contain"
      zoom={device.neutralZoom}
      // The orientation sensor is unreliable when the device is flat above a desk.
      outputOrientation="preview"
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      onStarted={() => onReady({ hasTorch: device.hasTorch })}
      onError={onError}
    />
  );
}
