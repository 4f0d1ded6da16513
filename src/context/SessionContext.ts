import type { User } from '../../domain/organisation/User';
import type { DeviceCache } from '../repositories/DeviceCache';
import { createRequiredContext } from './createRequiredContext';

export interface Session {
  /** The live profile. It is always active. */
  user: User;
  cache: DeviceCache;
  signOut(): Promise<void>;
}

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');
