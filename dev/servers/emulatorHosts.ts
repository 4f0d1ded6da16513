import { isLoopbackHost } from '../../functions/src/runtime/settings';
import { SetupError } from './prerequisites';

/** The Auth emulator signs every client in to this project, whatever its Firestore project is. */
export const EMULATOR_PROJECT_ID = 'demo-chancery';

function readEmulatorUrl(variableName: string): URL {
  const host = process.env[variableName];
  if (!host) {
    throw new SetupError(`${variableName} is not set.`);
  }
  const url = new URL(`http://${host}`);
  if (!isLoopbackHost(url.hostname)) {
    throw new SetupError(`${variableName}=${host} is not a loopback address.`);
  }
  return url;
}

export function getFirestoreEmulatorUrl(): URL {
  return readEmulatorUrl('FIRESTORE_EMULATOR_HOST');
}

export function getAuthEmulatorUrl(): URL {
  return readEmulatorUrl('FIREBASE_AUTH_EMULATOR_HOST');
}

/** Sends `body` as JSON to an emulator's REST API, and throws unless the status is 2xx. */
export async function requestEmulator<Result>(
  method: string,
  url: URL,
  body?: object,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `Emulator request failed: path=${url.pathname} status=${response.status} body=${await response.text()}`,
    );
  }
  return response.json();
}
