import type { FirebaseClients } from '../api/FirebaseClients';
import { createRequiredContext } from './createRequiredContext';

export const [FirebaseContext, useFirebase] =
  createRequiredContext<FirebaseClients>('FirebaseContext');

export function useFirestore() {
  return useFirebase().firestore;
}
