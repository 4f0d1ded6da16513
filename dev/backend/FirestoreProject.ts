import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Firestore, type Settings } from 'firebase-admin/firestore';
import { ROOT_DIRECTORY } from '../paths';
import {
  getFirestoreEmulatorUrl,
  requestEmulator,
} from '../servers/emulatorHosts';

/** One project in the Firestore emulator. Projects share no data or rules. */
export class FirestoreProject {
  private readonly clients: Firestore[] = [];

  constructor(readonly id = `demo-${randomUUID().slice(0, 13)}`) {}

  /** A server client, which bypasses the security rules. */
  createClient(settings: Settings = {}): Firestore {
    const client = new Firestore({ ...settings, projectId: this.id });
    this.clients.push(client);
    return client;
  }

  async loadRules(): Promise<void> {
    const content = await readFile(
      path.join(ROOT_DIRECTORY, 'firestore.rules'),
      'utf8',
    );
    await requestEmulator('PUT', this.getUrl(':securityRules'), {
      rules: { files: [{ content }] },
    });
  }

  /** The emulator's report of the indexes that this project's queries needed. */
  getIndexUsage(): Promise<unknown> {
    return requestEmulator(
      'GET',
      this.getUrl(
        `:indexUsage?database=projects/${this.id}/databases/(default)`,
      ),
    );
  }

  async deleteDocuments(): Promise<void> {
    await requestEmulator(
      'DELETE',
      this.getUrl('/databases/(default)/documents'),
    );
  }

  async close(): Promise<void> {
    await Promise.all(this.clients.map(client => client.terminate()));
    await this.deleteDocuments();
  }

  private getUrl(suffix: string): URL {
    return new URL(
      `/emulator/v1/projects/${this.id}${suffix}`,
      getFirestoreEmulatorUrl(),
    );
  }
}
