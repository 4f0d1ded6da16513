import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import type * as TestingLibrary from '@testing-library/react-native/pure';
import type { FirebaseSettings } from '../../src/config/firebaseSettings';

/** Runs index.js in a fresh module registry, and renders the component that it registers. */
async function launchApp(settings: FirebaseSettings) {
  jest.doMock('../../src/config/firebaseSettings', () => ({
    readFirebaseSettings: () => settings,
  }));
  const {
    AppRegistry,
  }: typeof import('react-native') = require('react-native');
  const testingLibrary: typeof TestingLibrary = require('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [appName, getRoot] = registerComponent.mock.calls[0] ?? [];
  if (appName !== 'Chancery' || !getRoot) {
    throw new Error('index.js registered no component named Chancery.');
  }
  const Root = getRoot();
  return testingLibrary.renderAsync(<Root />);
}

describe('release entry', () => {
  beforeEach(() => {
    jest.resetModules();
  });

  it('renders the sign-in screen on the native adapters', async () => {
    const app = await launchApp({
      options: { apiKey: 'test-key', projectId: 'demo-chancery' },
      missingNames: [],
    });

    expect(
      await app.findByLabelText(/e-mail/i, {}, { timeout: 300_000 }),
    ).toBeTruthy();
    await app.unmountAsync();
  });

  it('names a missing setting', async () => {
    const app = await launchApp({
      options: { projectId: 'demo-chancery' },
      missingNames: ['CHANCERY_FIREBASE_API_KEY'],
    });

    expect(app.getByText('CHANCERY_FIREBASE_API_KEY')).toBeTruthy();
    await app.unmountAsync();
  });
});
