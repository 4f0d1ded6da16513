import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';
import { importNativeFile } from './nativeFileSystem';

export const nativeViewCapture: ViewCapture = {
  async captureView(viewRef, { format, quality, width, height }) {
    // The library takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(viewRef, {
      format,
      quality,
      width: width / scale,
      height: height / scale,
      result: 'tmpfile',
    });
    return importNativeFile(path, `capture.${format}`);
  },
};
