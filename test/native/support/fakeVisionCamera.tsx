import { jest } from '@jest/globals';
import { View, type ViewProps } from 'react-native';

const device = { id: 'back', hasTorch: true, neutralZoom: 1 };

export function Camera(props: ViewProps) {
  return <View testID="camera" {...props} />;
}
Camera.getAvailableCameraDevices = () => [device];
Camera.getCameraPermissionStatus = jest.fn();
Camera.requestCameraPermission = jest.fn();

export const useCameraDevice = () => device;
export const useCameraDevices = () => [device];
export const useCameraFormat = () => undefined;
