import { onAuthStateChanged } from 'firebase/auth';
import pLimit from 'p-limit';
import { USERS, type User } from '../../domain/organisation/User';
import { DEFAULT_TIMEOUT_MS } from '../api/Api';
import type { FirebaseClients } from '../api/FirebaseClients';
import type { Adapters } from '../services/Adapters';
import {
  CACHE_KEY_PREFIX,
  clearDeviceCaches,
  DeviceCache,
} from './DeviceCache';
import { watchDocument } from './firestore';
import type { Unsubscribe } from './Observer';
import { readRecord, writeRecord } from './storedRecords';

const PROFILE_KEY = `${CACHE_KEY_PREFIX}profile`;

export type SessionState =
  | { status: 'loading' | 'signedOut' | 'notEnabled' | 'unavailable' }
  | { status: 'active'; user: User; cache: DeviceCache };

/**
 * Follows the signed-in user and their live profile. The cached profile opens the
 * app at once, because Firebase Auth waits for the network before it reports a user.
 */
export class SessionMonitor {
  private readonly runExclusively = pLimit(1);
  private readonly unsubscribeFromAuth: Unsubscribe;
  private unsubscribeFromProfile: Unsubscribe | null = null;
  private state: SessionState = { status: 'loading' };
  private isClosed = false;

  constructor(
    private readonly firebase: FirebaseClients,
    private readonly storage: Pick<Adapters, 'keyValueStore' | 'fileSystem'>,
    private readonly onChange: (state: SessionState) => void,
  ) {
    this.enqueueTransition(() => this.restoreCachedProfile());
    this.unsubscribeFromAuth = onAuthStateChanged(firebase.auth, authUser => {
      this.unsubscribeFromProfile?.();
      this.enqueueTransition(() => this.switchUser(authUser?.uid ?? null));
    });
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribeFromAuth();
    this.unsubscribeFromProfile?.();
  }

  /** Transitions run in order, so a new session never starts while the last one is being cleared. */
  private enqueueTransition(transition: () => Promise<void> | void): void {
    this.runExclusively(() => (this.isClosed ? undefined : transition()));
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.onChange(state);
  }

  private async restoreCachedProfile(): Promise<void> {
    const user = await readRecord<User>(
      this.storage.keyValueStore,
      PROFILE_KEY,
    ).catch(logStorageFailure);
    if (user) {
      this.activateSession(user);
    }
  }

  private async switchUser(userId: string | null): Promise<void> {
    if (!userId) {
      return this.endSession('signedOut');
    }
    if (this.state.status !== 'active' || this.state.user.id !== userId) {
      await this.endSession('loading');
    }
    this.watchProfile(userId);
  }

  private watchProfile(userId: string): void {
    const reportUnavailable = () => {
      if (this.state.status === 'loading') {
        this.setState({ status: 'unavailable' });
      }
    };
    const timer = setTimeout(reportUnavailable, DEFAULT_TIMEOUT_MS);
    const unsubscribe = watchDocument(this.firebase.firestore, USERS, userId, {
      onData: user => this.enqueueTransition(() => this.applyProfile(user)),
      onError: reportUnavailable,
    });
    this.unsubscribeFromProfile = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  private async applyProfile(user: User | null): Promise<void> {
    if (!user?.active) {
      return this.endSession('notEnabled');
    }
    this.activateSession(user);
    await writeRecord(this.storage.keyValueStore, PROFILE_KEY, user).catch(
      logStorageFailure,
    );
  }

  private activateSession(user: User): void {
    const cache =
      this.state.status === 'active'
        ? this.state.cache
        : new DeviceCache(this.storage.keyValueStore, user.id);
    this.setState({ status: 'active', user, cache });
  }

  private async endSession(status: 'loading' | 'signedOut' | 'notEnabled') {
    const endedState = this.state;
    this.setState({ status });
    if (endedState.status === 'active') {
      await endedState.cache.close();
    }
    await clearDeviceCaches(this.storage).catch(logStorageFailure);
  }
}

/** A session works without its cache, and the next sign-in clears what is left of it. */
function logStorageFailure(error: unknown): void {
  console.warn('The session cache could not be accessed.', error);
}
