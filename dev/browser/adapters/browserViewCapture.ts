import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../../src/services/ViewCapture';
import { writeTemporaryFile } from './blobStorage';

export const browserViewCapture: ViewCapture = {
  async captureView(viewRef, options) {
    const base64 = await captureRef(viewRef, { ...options, result: 'base64' });
    const blob = new Blob([toByteArray(base64).slice()]);
    return writeTemporaryFile(blob, `capture.${options.format}`);
  },
};
