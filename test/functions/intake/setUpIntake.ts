import { afterAll, expect } from 'vitest';
import { createMailClient } from '../../../dev/backend/createMailClient';
import { createIntakeClient } from '../../../dev/intake/createIntakeClient';
import { startStandInMailbox } from '../../../dev/intake/startStandInMailbox';
import type { IntakeEntry } from '../../../domain/intake/IntakeEntry';
import { setUpBackend } from '../../support/setUpBackend';

/** A backend whose HQ site has one e-mail source. Jobs run only on `waitForJobs`. */
export async function setUpIntake() {
  const fixture = await setUpBackend({ triggersJobs: false });
  const { backend, sites, users } = fixture;
  const server = await startStandInMailbox(['Scans']);
  afterAll(server.stop);
  const intake = createIntakeClient(backend, users);
  const sourceId = await intake.addSource(server, { siteId: sites.hq.id });

  /** The entries that `action` adds to the tray. */
  async function listNewEntries(
    action: () => Promise<unknown>,
  ): Promise<IntakeEntry[]> {
    const knownIds = (await intake.listEntries()).map(({ id }) => id);
    await action();
    return (await intake.listEntries()).filter(
      ({ id }) => !knownIds.includes(id),
    );
  }

  async function receiveMessage(
    message: Buffer,
    arrivedAt?: number,
  ): Promise<IntakeEntry> {
    await server.deliver('INBOX', message, arrivedAt);
    const [entry] = await listNewEntries(intake.checkSources);
    expect.assert(entry);
    return entry;
  }

  return {
    ...fixture,
    server,
    sourceId,
    intake,
    mail: createMailClient(backend),
    listNewEntries,
    receiveMessage,
  };
}
