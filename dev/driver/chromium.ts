import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';
import { SetupError } from '../servers/prerequisites';
import { LOOPBACK_HOST } from '../servers/startHttpServer';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Options for a Chromium that has a test-pattern camera and resolves only loopback hosts. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-gpu-rasterization',
      '--disable-software-rasterizer',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
      '--use-fake-device-for-media-stream',
    ],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ ...getLaunchOptions(), handleSIGINT: false });
}
