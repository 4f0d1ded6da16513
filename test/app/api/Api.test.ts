import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { afterAll, expect, test } from 'vitest';
import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer';
import {
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { createApi } from '../../../src/api/Api';
import { createFirebaseClients } from '../../../src/api/FirebaseClients';
import { ServerError } from '../../../src/api/toDomainError';
import { setUpEmptyBackend } from '../../support/setUpBackend';

const backend = await setUpEmptyBackend();
const firebase = createFirebaseClients(
  { projectId: backend.project.id, apiKey: 'emulator' },
  inMemoryPersistence,
);
connectFunctionsEmulator(
  firebase.functions,
  LOOPBACK_HOST,
  backend.functionsPort,
);
afterAll(() => deleteApp(firebase.auth.app));
const api = createApi(firebase);

test("a refusal is a ServerError with the server's code and parameters", async () => {
  const call = api.call(verifyCodeContract, {
    email: 'a@post.example',
    code: '12',
  });
  await expect(call).rejects.toBeInstanceOf(ServerError);
  await expect(call).rejects.toMatchObject({
    code: 'auth.invalidCodeFormat',
    params: { field: 'code' },
  });
});

test('a timeout is transient, and is no ServerError', async () => {
  const call = api.call(
    requestCodeContract,
    { email: 'b@post.example' },
    { timeoutMs: 1 },
  );
  await expect(call).rejects.toMatchObject({ code: 'common.unavailable' });
  await expect(call).rejects.not.toBeInstanceOf(ServerError);
});

test('an undefined field takes its default', async () => {
  const call = api.call(requestCodeContract, {
    email: 'c@post.example',
    language: undefined,
  });
  await expect(call).resolves.toBeNull();
});
