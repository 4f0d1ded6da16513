import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Directory } from '../../../domain/organisation/Directory';
import type { User } from '../../../domain/organisation/User';
import type { Mailer } from '../email/Mailer';
import type { SmsSender } from '../email/SmsSender';
import type { ObjectStore } from '../files/ObjectStore';
import { createDirectory } from './createDirectory';
import { DocumentReader } from './DocumentReader';
import type { Settings } from './settings';

/** What the entry point hands to every handler. */
export interface Services {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  /** Null unless settings name a gateway. */
  smsSender: SmsSender | null;
  objectStore: ObjectStore;
  settings: Settings;
  getNow(): number;
}

/** The services, with a read cache and a start time for one unit of work. */
export interface WorkContext extends Services {
  reader: DocumentReader;
  directory: Directory;
  now: number;
}

export interface CallContext extends WorkContext {
  /** Active, and read for this request. */
  caller: User;
  callableName: string;
}

/** Starts a unit of work with an empty read cache, keeping the other members of `base`. */
export function createWorkContext<Base extends Services>(
  base: Base,
): Base & WorkContext {
  const reader = new DocumentReader(base.firestore);
  return {
    ...base,
    reader,
    directory: createDirectory(base.firestore, reader),
    now: base.getNow(),
  };
}
