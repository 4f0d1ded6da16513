import { Linking } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import type { Camera, CameraPermission } from '../Camera';
import { NativeCameraPreview } from './NativeCameraPreview';

async function getPermission(): Promise<CameraPermission> {
  if (VisionCamera.getCameraPermissionStatus() !== 'granted') {
    return 'denied';
  }
  const hasCamera = VisionCamera.getAvailableCameraDevices().length > 0;
  return hasCamera ? 'granted' : 'unavailable';
}

export const nativeCamera: Camera = {
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
  openSettings: () => Linking.openSettings(),
  Preview: NativeCameraPreview,
};
