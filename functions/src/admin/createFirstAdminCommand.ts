/** The deployment step behind `npm run create-first-admin`. It uses Application Default Credentials. */
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/common/DomainError';
import { createFirstAdmin } from './createFirstAdmin';

const USAGE =
  'Usage: npm run create-first-admin -- --project PROJECT_ID --email ADDRESS --name "FULL NAME"';

function describeError(error: unknown): string {
  if (!(error instanceof DomainError)) {
    return error instanceof Error ? error.message : String(error);
  }
  if (error.code === 'admin.adminExists') {
    return 'This deployment already has an admin, who can add others in the app.';
  }
  return `Invalid value for ${error.params.field === 'email' ? '--email' : '--name'}.`;
}

async function runCommandLine(): Promise<void> {
  const { project, email, name } = parseArgs({
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      name: { type: 'string' },
    },
  }).values;
  if (!project || !email || !name) {
    throw new Error(USAGE);
  }
  const firestore = getFirestore(initializeApp({ projectId: project }));
  const admin = await createFirstAdmin(firestore, { email, displayName: name });
  console.log(`${admin.email} can now sign in to set up the organisation.`);
}

runCommandLine().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
