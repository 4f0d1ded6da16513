import { createFunctionsClient } from '../../../dev/backend/createFunctionsClient';
import type { Backend } from '../../../dev/backend/startBackend';
import type { CrashPoint } from './childProtocol';
import type { FunctionsChildOptions } from './functionsChild';
import { ServerProcess } from './ServerProcess';

/** Serves the functions from a child process, on the data and servers of `backend`, until `backend` closes. */
export async function startFunctionsProcess(
  { project, environment, services, addCleanup }: Backend,
  crashPoints: CrashPoint[] = [],
) {
  const server = await ServerProcess.start<FunctionsChildOptions>(
    'functionsChild.ts',
    { projectId: project.id, environment },
    crashPoints,
  );
  addCleanup(() => server.stop());
  return {
    server,
    client: createFunctionsClient(services.auth, server.port, project.id),
  };
}
