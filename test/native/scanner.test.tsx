import { describe, expect, it, jest } from '@jest/globals';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  Camera,
  type CameraPermissionStatus,
} from 'react-native-vision-camera';
import { buildUser } from '../../dev/backend/builders';
import { UiProvider } from '../../src/components/ui';
import { SessionContext, type Session } from '../../src/context/SessionContext';
import '../../src/i18n/i18n';
import { ScanModal } from '../../src/screens/scan/ScanModal';
import { AdaptersProvider } from '../../src/services/AdaptersContext';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';

async function openScanner(permission: CameraPermissionStatus) {
  jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue(permission);
  const adapters = createNativeAdapters();
  await renderAsync(
    <AdaptersProvider adapters={adapters}>
      <SessionContext value={{ user: buildUser(null) } as Session}>
        <UiProvider DatePicker={adapters.DatePicker}>
          <ScanModal maxFileCount={10} onDone={jest.fn()} onClose={jest.fn()} />
        </UiProvider>
      </SessionContext>
    </AdaptersProvider>,
  );
}

async function pressButton(name: string) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

describe('scanner on the native camera adapter', () => {
  it('turns the torch on', async () => {
    await openScanner('granted');
    await fireEventAsync(screen.getByTestId('camera'), 'started');

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera').props.torch).toBe('on');
  });

  it('restarts the camera on Retry after an error', async () => {
    await openScanner('granted');
    await fireEventAsync(screen.getByTestId('camera'), 'error', new Error());
    expect(screen.queryByTestId('camera')).toBeNull();

    await pressButton('Retry');

    expect(screen.getByTestId('camera').props.isActive).toBe(true);
  });

  it('opens the system settings after a denial', async () => {
    await openScanner('denied');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
