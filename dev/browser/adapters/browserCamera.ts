import type { Camera } from '../../../src/services/Camera';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { closeCameraStream, openCameraStream } from './cameraStream';

export const browserCamera: Camera = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'granted' ? 'granted' : 'denied';
  },
  async requestPermission() {
    try {
      closeCameraStream(await openCameraStream());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotFoundError'
        ? 'unavailable'
        : 'denied';
    }
  },
  async openSettings() {
    // eslint-disable-next-line no-alert -- A page can't open the browser's settings.
    alert('Allow the camera in the site settings, beside the address bar.');
  },
  Preview: BrowserCameraPreview,
};
