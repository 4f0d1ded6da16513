import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './LocalFile';

/** `unavailable` means that the device has no camera. */
export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface CameraHandle {
  /** Writes a full-resolution JPEG to a temporary file. */
  capturePhoto(): Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onError(error: unknown): void;
}

export interface Camera {
  /** Never prompts. Returns `denied` until the user has granted access. */
  getPermission(): Promise<CameraPermission>;
  /** Prompts if the operating system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent and shows the whole frame that a capture records. */
  Preview: ComponentType<CameraPreviewProps>;
}
