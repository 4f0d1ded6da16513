import { createStore, del, get, set } from 'idb-keyval';
import type { SecureStore } from '../../../src/services/SecureStore';

const store = createStore('chancery-secure-store', 'items');

export const browserSecureStore: SecureStore = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
};
