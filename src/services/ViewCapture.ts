import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { LocalFile } from './LocalFile';

interface CaptureOptions {
  format: 'png' | 'jpg';
  /** JPEG quality, from 0 to 1. */
  quality: number;
  /** Size of the output image, in pixels. */
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders a mounted view, which needs `collapsable={false}`, to a temporary file. */
  captureView(
    viewRef: RefObject<View | null>,
    options: CaptureOptions,
  ): Promise<LocalFile>;
}
