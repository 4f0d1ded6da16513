import type { Page } from '@playwright/test';
import type { Backend } from '../../../dev/backend/startBackend';
import type { Device } from '../../../dev/driver/AppDriver';
import type { SampleOrganisation } from '../../../dev/sample/organisation';
import type { SampleUserKey } from '../../../dev/sample/organisationData';
import type { Language } from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';

export type Service = 'functions' | 'firestore' | 'files';

export interface SceneData extends SampleOrganisation {
  backend: Backend;
}

export interface SceneContext extends SceneData {
  /** Scenes also run in French, so find controls by `translate` or a test id. */
  language: Language;
  /** The app's text for a key such as `mail:inbox.title`. */
  translate(key: string, params?: Record<string, string | number>): string;
  /** Later requests to `service` get no answer, which holds a loading state. */
  stallRequests(service: Service): Promise<unknown>;
  /** Later requests to `service` fail, which gives an error state. */
  failRequests(service: Service): Promise<unknown>;
}

/** One state of one screen. `test/screens/AREA.ts` exports a list of these as `scenes`. */
export interface Scene {
  /** In kebab case, and unique in its area. */
  name: string;
  /** Null is signed out. A function adds a user that only this scene needs. */
  user: SampleUserKey | null | ((data: SceneData) => Promise<User>);
  /** `empty` runs on the organisation alone. `loading` is captured without waiting for progress indicators to end. */
  state?: 'empty' | 'loading' | 'error';
  /** The URL path to open. Defaults to `/`. */
  path?: string | ((data: SceneData) => Promise<string>);
  /** Limits the scene to one device. Otherwise it is opened on a tablet, then resized. */
  device?: Device;
  /** Goes on from `path` and waits for the scene's content. Scenes share data and a page, so it must save nothing and leave no init script. */
  prepare(page: Page, context: SceneContext): Promise<unknown>;
}
